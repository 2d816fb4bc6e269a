/**
 * What people want to do or complain of, and after the `>` the places that help, the best first.
 * Arabic verbs are in the first person (أطبع), from which the other persons are worked out.
 */
export const NEEDS = `
جعان، جعانة، جعانين، جوعان، جوعانة، جيعان، جائع، يوعان، جوع، آكل، ناكل، أتغدى، أفطر، أتعشى، غدا، عشاء، وجبة،
  ساندوتش، شاورما، فول، طعمية، فلافل، كشري، برجر، شيبسي، بسكويت، سناك، حلويات، عطشان، عطشانة، أشرب، مشروب،
  مشروبات، عصير، نسكافيه، مية، ميه، مويه، hungry, starving, eating, breakfast, dinner, meal, sandwich,
  sandwiches, burger, bite, thirsty, drink, tea, juice, soda, latte, water bottle, bottle of water,
  buy water, ga3an, faim, manger, soif, boire, dejeuner > أكل
أصلي، نصلي، صلي، أذان، جمعة، صلاة الجمعة، قبلة، jumuah, jummah, friday prayer, dhuhr, zuhr, asr, maghrib,
  qibla, prier > مصلى
أتوضأ، أتوضا، أتوضى، توضأ، نتوضا > وضوء، حمام
مزنوق، مزنوقة، محصور، محشور، أتبول، أقضي حاجتي، أغسل إيدي، أغسل وشي، أغسل وجهي، أغسل يدي، pee, poop,
  wash my hands, wash hands, wash my face, freshen up > حمام
أطبع، أصور، أنسخ، ورق، أوراق، ملزمة، ملازم، مذكرات، شيت، شيتات، سكانر، scan, scanner, printout, paper,
  document, handout, copies, imprimer > طباعة
أطبع لوحة، أطبع بوستر، أطبع مشروع، print poster, print a poster, print drawings, large format > بلوتر، طباعة
أجلد، أغلف، bind > تجليد، طباعة
أسحب، فلوس، كاش، نقود، نقدي، مصاري، دراهم، فيزا، withdraw, withdrawal, cash, money, argent,
  retirer > صراف، بنك
أدفع، دفع، أسدد، سداد، تسديد، رسوم، مصاريف، مصروفات، قسط، أقساط، إيصال، pay, paying, payment, fees, tuition,
  receipt, payer, frais > خزينة، حسابات
مش قادر أدفع، ما أقدر أدفع، مساعدة في المصاريف، can't afford, cant afford, can't pay, financial help > تكافل، منح
ضاع، ضاعت، ضايع، ضايعة، ضيعت، فقدت، نسيت، لقيت، مفقود، محفظة، محفظتي، lost, missing, found, forgot, wallet,
  perdu > مفقودات، أمن
اتسرق، اتسرقت، انسرق، سرقة، حرامي، تحرش، خناقة، أبلغ، بلاغ، stolen, theft, thief, harassment > أمن
ضاع الكارنيه، الكارنيه ضاع، ضاعت البطاقة، بدل فاقد، lost my id, lost id, lost my card,
  lost my student id > كارنيه، مفقودات
تعبان، تعبانة، عيان، عيانة، مريض، مريضة، دايخ، دايخة، دوخة، صداع، مصدع، مغص، وجع، ألم، يوجعني، بتوجعني،
  سخونية، أكشف، كشف، كشف طبي، أتعالج، إجازة مرضية، عذر طبي، مغمى، أغمي، عايز دكتور، عايزة دكتور، محتاج دكتور،
  بدي دكتور، أبغى دكتور، أبي دكتور، doctor, sick, ill, unwell, dizzy, headache, fever, pain, hurts, ache,
  fainted, sick note, checkup, medical help, malade > عيادة
اتعورت، انجرحت، جرح، مجروح، نزيف، حرق، اتحرقت، إصابة، مصاب، حادث، طوارئ، injured, injury, hurt, bleeding,
  wound, burn, cut, bandage, accident, emergency, ambulance, blesse, urgence > إسعاف، عيادة
دواء، دوا، علاج، مسكن، بنادول، بانادول، برشام، حبوب، روشتة، medicine, medication, meds, painkiller, pill,
  panadol, aspirin, paracetamol, prescription, medicament > صيدلية، عيادة
مكتئب، اكتئاب، قلق، متوتر، مضغوط، مخنوق، نفسيتي، نفسية، depressed, depression, anxious, anxiety, stressed,
  panic, talk to someone, someone to talk to > إرشاد نفسي
أذاكر، أدرس، أراجع، أقرأ، أقرا، أركز، revise, read, homework, concentrate, reviser,
  etudier > مذاكرة، مطالعة، مكتبة
أستعير، أستلف، أرجع كتاب، إرجاع كتاب، borrow, return a book, return book, return my book, renew,
  emprunter > استعارة، مكتبة
أشتري كتاب، أشتري كتب، شراء كتب، كتاب المادة، buy a book, buy books, textbook > بيع الكتب
قلم، أقلام، مسطرة، كشكول، دفتر، كراسة، برجل، كلك، pen, pencil, ruler, notebook, calculator > قرطاسية، بيع الكتب
أركن، أصف، أوقف، أصفط، أبركن، أركن العربية، عربيتي، سيارتي، park, park my car, my car, garer > موقف
أخرج، خروج، أطلع برا، أطلع بره، أروح البيت، leave, get out, go home, sortir > بوابة
أسجل، أضيف مادة، أحذف مادة، حذف وإضافة، أسحب مادة، تسجيل مواد، register, enrol, enroll, apply, add a course,
  drop a course, add drop > تسجيل، شؤون الطلاب
إثبات قيد، شهادة قيد، إفادة، بيان درجات، كشف درجات، كشف علامات، سجل أكاديمي، تأجيل، إيقاف قيد، أسحب ملفي،
  سحب الملف، transcript, enrolment letter, enrollment letter, proof of enrollment, attestation,
  releve de notes > شؤون الطلاب، تسجيل
شهادة، شهادتي، شهادة التخرج، وثيقة التخرج، مصدقة، certificate, diploma, degree, graduation certificate,
  diplome > شهادات، خريجين، شؤون الطلاب
نتيجة، نتيجتي، نتائج، درجات، درجاتي، علامات، تظلم، أتظلم، التماس، رقم الجلوس، results, grades, marks, appeal,
  regrade > امتحانات، شؤون الطلاب
أحول، أغير القسم، أغير التخصص، تغيير التخصص، change major, change my major, switch major,
  change department > تحويلات، إرشاد، شؤون الطلاب
واي فاي، وايفاي، نت، إنترنت، باسورد، كلمة السر، كلمة المرور، إيميل، لابتوب، wifi, wi fi, internet, password,
  email, login, laptop > دعم فني
شغل، أشتغل، أتدرب، سيرة ذاتية، cv, resume > توظيف، تدريب
تايه، تايهة، تهت، أستفسر، سؤال، مساعدة، i'm lost, im lost, i am lost, help, question > استعلامات
شكوى، أشتكي، complaint, complain > شؤون الطلاب
أتمرن، تمرين، ألعب حديد، ألعب رياضة، workout, work out, exercise, lift weights > جيم، صالة رياضية
أعوم، أسبح، عوم، swim, nager > مسبح
ألعب، ماتش، مباراة، play, match, jouer > ملعب، صالة رياضية
أغير هدومي، أغير ملابسي، أبدل ملابسي، أغير لبسي، change clothes, change my clothes, get changed > تبديل الملابس
أرتاح، أستريح، أريح، أنام، rest, relax, nap, chill, hang out > استراحة
شنطة، شنطتي، حقيبتي، أغراضي، أسيب شنطتي، bag, luggage, leave my bag, store my bag, belongings > أمانات
أبعت جواب، أرسل رسالة، جواب، طرد، حوالة، طوابع، letter, parcel, package, stamp > بريد
`;
