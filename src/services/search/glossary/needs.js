// After each `>` come the places that help, the best first.

/**
 * What people want to do, or complain of. Such a word decides a sentence: "I lost my laptop" is for
 * lost property. Arabic verbs are in the first person (أطبع), from which the others are worked out.
 */
export const NEEDS = `
جعان، جعانة، جعانين، جوعان، جوعانة، جيعان، جائع، يوعان، جوع، ناكل، ياكل، نفسي آكل، أتغدى، أفطر، أتعشى،
  أتريق، عطشان، عطشانة، أشرب، أتقهوى، hungry, starving, eating, thirsty, drink, buy water, ga3an, faim, manger,
  soif, boire, dejeuner > أكل
أصلي، صلي، ألحق الصلاة، prier > مصلى
أتوضأ، أتوضا، أتوضى، توضأ، نتوضا > وضوء، حمام
مزنوق، مزنوقة، محصور، محشور، أتبول، أقضي حاجتي، أغسل إيدي، أغسل وشي، أغسل وجهي، أغسل يدي، pee, poop,
  wash my hands, wash hands, wash my face, freshen up > حمام
أطبع، أصور، أنسخ، أسحب ورق، أبرنت، scan, print out, imprimer > طباعة
أطبع لوحة، أطبع لوح، أطبع بوستر، أطبع مخطط، print poster, print my poster, print drawings, print my drawings,
  large format > بلوتر، طباعة
أجلد، أغلف، bind > تجليد، طباعة
أسحب، أصرف، أودع، withdraw, withdrawal, retirer > صراف، بنك
أدفع، دفع، أسدد، سداد، تسديد، pay, paying, payment, payer > خزينة، حسابات
مش قادر أدفع، ما أقدر أدفع، مساعدة في المصاريف، can't afford, cant afford, can't pay, cant pay,
  financial help > تكافل، منح
ضاع، ضاعت، ضايع، ضايعة، ضيعت، فقدت، نسيت، لقيت، مفقود، وقع مني، وقعت مني، lost, missing, found, forgot, misplaced,
  left my, perdu > مفقودات، أمن
اتسرق، اتسرقت، انسرق، انسرقت، سرقة، حرامي، تحرش، خناقة، أبلغ، بلاغ، stolen, stole, theft, thief,
  harassment > أمن
ضاع الكارنيه، الكارنيه ضاع، كارنيهي ضاع، ضيعت الكارنيه، ضاعت البطاقة، ضاعت بطاقتي، بدل فاقد، lost my id,
  lost id, lost my card, lost my student id, lost my student card > كارنيه، مفقودات
تعبان، تعبانة، عيان، عيانة، مريض، مريضة، دايخ، دايخة، دوخة، صداع، مصدع، مصدعة، مغص، وجع، ألم، يوجعني، بتوجعني،
  بيوجعني، توجعني، واجعني، واجعاني، يعورني، سخونية، حرارتي، ضغطي، أكشف، أتعالج، أقيس الضغط، مغمى، أغمي، عايز دكتور،
  عاوز دكتور، عايزة دكتور، محتاج دكتور، بدي دكتور، أبغى دكتور، أبي دكتور، sick, ill, unwell, dizzy, headache, fever,
  pain, hurts, ache, stomach, stomachache, fainted, feel well, feeling well, nauseous, malade > عيادة
اتعورت، اتعور، تعورت، تعور، انجرحت، انجرح، اتجرحت، اتجرح، جرح، مجروح، متعور، نزيف، حرق، اتحرقت، إصابة، مصاب، حادث، injured, injury, hurt,
  bleeding, wound, burn, burned, burnt, cut, accident, blesse > إسعاف، عيادة
مكتئب، مكتئبة، اكتئاب، قلق، متوتر، متوترة، مضغوط، مخنوق، نفسيتي، تعبان نفسيا، depressed, depression, anxious,
  anxiety, stressed, panic, overwhelmed, talk to someone, someone to talk to > إرشاد نفسي
أذاكر، أدرس، أقرأ، أقرا، أطالع، أركز، revise, studying, read, concentrate, reviser, etudier > مذاكرة، مطالعة، مكتبة
أستعير، أستلف، أرجع كتاب، إرجاع كتاب، أرد كتاب، borrow, return a book, return my book, return library book,
  check out a book, emprunter > استعارة، مكتبة
أشتري كتاب، أشتري كتب، شراء كتب، buy a book, buy textbooks > بيع الكتب
أركن، أصف، أوقف، أصفط، أبركن، park, garer > موقف
أخرج، أطلع برا، أطلع بره، أروح البيت، get out, go home, leave campus, sortir > بوابة
أسجل، أضيف مادة، أحذف مادة، أسحب مادة، register, enrol, enroll, apply for admission, add a course,
  drop a course, drop a class > تسجيل، شؤون الطلاب
أسحب ملفي، أأجل، أوقف القيد، أختم > شؤون الطلاب، تسجيل
أتظلم، appeal, regrade > امتحانات، شؤون الطلاب
أحول، أغير القسم، أغير قسمي، أغير التخصص، أغير تخصصي، change major, change my major, switch major,
  change department, change my department > تحويلات، إرشاد، شؤون الطلاب
نسيت الباسورد، نسيت كلمة السر، نسيت كلمة المرور، forgot my password, forgot password, lost my password,
  reset my password > دعم فني
أشترك في نشاط، أنضم، أتطوع، join a club, volunteer > نشاط، أسر، نادي
أشتغل، أتدرب، أتوظف > توظيف، تدريب
تايه، تايهة، تهت، أستفسر، ساعدني، يساعدني، i'm lost, im lost, i am lost > استعلامات
أشتكي، complain > شؤون الطلاب
أتمرن، أتريض، ألعب حديد، ألعب رياضة، workout, work out, exercise, lift weights > لياقة، صالة رياضية
أعوم، أسبح، swim, nager > مسبح
ألعب كورة، ألعب كرة، play football, play soccer > ملعب
أغير هدومي، أغير ملابسي، أبدل ملابسي، أغير لبسي، change clothes, change my clothes, get changed > تبديل الملابس
أرتاح، أستريح، أريح، relax, nap, chill, hang out > استراحة
أسيب شنطتي، أحط شنطتي، أحط أغراضي، leave my bag, store my bag, leave my stuff > أمانات
أبعت جواب، أرسل رسالة، أبعت طرد، send a letter, mail a letter, post a letter > بريد
`;

/** What people come for. These count where no place is named: ورق التجنيد is not for the copy shop. */
export const WANTED_THINGS = `
غدا، عشاء، وجبة، ساندوتش، شاورما، فول، طعمية، فلافل، كشري، برجر، شيبسي، بسكويت، سناك، حلويات، مشروب، مشروبات،
  عصير، نسكافيه، مية، مويه، breakfast, dinner, meal, sandwich, sandwiches, burger, bite, tea, juice, soda, latte, ice cream,
  water bottle, bottle of water > أكل
أذان، صلاة الجمعة، قبلة، jumuah, jummah, friday prayer, dhuhr, zuhr, asr, maghrib, qibla > مصلى
ورق، أوراق، ملزمة، ملازم، مذكرات، شيت، شيتات، سكانر، scanner, printout, paper, document, handout, copies > طباعة
فلوس، كاش، نقود، نقدي، مصاري، دراهم، فيزا، cash, money, argent > صراف، بنك
رسوم، مصاريف، مصروفات، قسط، أقساط، إيصال، fees, tuition, receipt, frais > خزينة، حسابات
محفظة، wallet > مفقودات، أمن
كشف، كشف طبي، إجازة مرضية، عذر طبي، doctor, sick note, checkup, medical help > عيادة
طوارئ، شاش، بلاستر، emergency, ambulance, bandage, plaster, urgence > إسعاف، عيادة
دواء، دوا، علاج، مسكن، بنادول، بانادول، برشام، حبوب، روشتة، medicine, medication, meds, painkiller, pill,
  panadol, aspirin, paracetamol, prescription, medicament > صيدلية، عيادة
واجب، homework > مذاكرة، مطالعة، مكتبة
كتاب المادة، textbook > بيع الكتب
قلم، أقلام، مسطرة، كشكول، دفتر، كراسة، برجل، كلك، آلة حاسبة، pen, pencil, ruler, notebook,
  calculator > قرطاسية، بيع الكتب
عربيتي، سيارتي، my car > موقف
خروج > بوابة
حذف وإضافة، تسجيل مواد، add drop, course registration > تسجيل، شؤون الطلاب
إثبات قيد، شهادة قيد، إفادة، بيان درجات، بيان حالة، كشف درجات، كشف علامات، سجل أكاديمي، تأجيل، إيقاف قيد،
  سحب الملف، ختم، شكوى، transcript, enrolment letter, enrollment letter, proof of enrollment, complaint,
  attestation, releve de notes > شؤون الطلاب، تسجيل
شهادة، شهادة التخرج، وثيقة التخرج، مصدقة، certificate, diploma, degree, graduation certificate,
  diplome > شهادات، خريجين، شؤون الطلاب
نتيجة، نتائج، درجات، علامات، تظلم، التماس، رقم الجلوس، results, grades, marks > امتحانات، شؤون الطلاب
تغيير التخصص > تحويلات، إرشاد، شؤون الطلاب
واي فاي، وايفاي، نت، إنترنت، باسورد، كلمة السر، كلمة المرور، إيميل، لابتوب، wifi, wi fi, internet, password,
  email, login, laptop > دعم فني، حاسب
شغل، سيرة ذاتية، cv, resume > توظيف، تدريب
سؤال، مساعدة، help, question > استعلامات
تمرين > لياقة، صالة رياضية
ماتش، مباراة، match > ملعب، صالة رياضية
راحة، rest > استراحة
شنطة، حقيبة، أغراض، bag, luggage, belongings > أمانات
جواب، طرد، حوالة، طوابع، letter, parcel, package, stamp > بريد
`;
