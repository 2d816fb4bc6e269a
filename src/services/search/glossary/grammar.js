// The words that hold a query together, by the part that they play in it.

export const GRAMMAR = {
  floor: 'دور، طابق، floor, level, storey, fl, etage, niveau, dor',

  building: 'مبنى، مبنا، بناية، بناء، بلوك، building, bldg, block, batiment, bloc, pavillon, mabna',

  /** Articles, titles and the like, which make no difference to a query or a name. */
  glue: `ال، و، ل، بتاع، بتاعة، بتاعت، بتوع، تبع، تبعت، حق، حقت، مال، ديال، تاع، متاع، رقم، نمرة، د،
    أ.د، بن، ابن، the, a, an, of, and, s, no, number, dr, al, el, il, ul, esh, wel, w, bin, ibn, ben,
    beta3, bta3, beta3et, bta3t, de, du, des, d, l, la, le, les, et, un, une, numero`,

  /** Words for any room or unit, which people swap freely: a name may have another, or none. */
  generic: `غرفة، غرف، حجرة، أوضة، روم، وحدة، دائرة، شعبة، قسم، أقسام، مصلحة، مركز، سنتر، إدارة،
    صالة، منفذ، ركن، شباك، منطقة، كلية، جامعة، أعضاء، هندسة، هندسي، خدمة، خدمات، مكان،
    room, rm, sec, unit, department, dept, section, division, centre, center, desk, area, space, corner,
    faculty, college, university, campus, engineering, eng, service, salle, local,
    departement, faculte, genie, espace`,

  /** Adjectives that people add to a name of their own accord. */
  descriptive: `رئيسي، رئيسية، مركزي، كبير، كبيرة، كبرى، صغير، صغيرة، جديد، جديدة، قديم، قديمة، main,
    central, big, large, great, grand, small, new, old, back, rear, front, side, principal, principale, centrale`,

  /** What follows these is where someone wants to go. */
  destination: `إلى، فين، وين، أين، فاين، أروح، نروح، روح، رايح، رايحة، أوصل، نوصل، وديني، وصلني، خدني،
    خذني، دلني، أقرب، ألاقي، ألقى، أجد، أبحث، بدور، أدور، طريق، to, where, wheres, nearest, closest,
    find, go, reach, directions, navigate, looking, fen, feen, fein, wen, ween, wein, wayn, wain, fain, fayn, aroo7,
    aro7, a2rab, aqrab, ou, vers, aller, cherche`,

  /** What follows these is where something happens. */
  location: `في، ف، عند، على، ع، عن، داخل، جوه، جوا، الموقع، in, at, on, inside, location, venue, fi, fe, fel,
    fil, f, 3and, 3ala, 3al, dans, au, en, lieu`,

  /** What follows these is only a landmark, or where someone no longer has to be. */
  landmark: `من، جنب، جمب، بجانب، بجوار، قرب، قدام، أمام، ورا، وراء، خلف، مقابل، بدل، بدلا، مش، مو، from,
    near, beside, next to, behind, opposite, outside, instead, not, ganb, gamb, pres`,

  /** The rest of a question or a message. Such a word counts only where a name has it. */
  chat: `عايز، عاوز، عايزة، عاوزة، عايزين، بدي، بدنا، أبغى، أبغا، أبي، أبا، نبي، نبغى، ودي، أريد، نريد،
    بغيت، نحب، حاب، حابب، محتاج، محتاجة، أحتاج، لازم، أقدر، نقدر، فيني، يمكن، يمكنني، ممكن، كيف، إزاي،
    شلون، كيفاش، منين، لو، سمحت، سمحتي، لو سمحت، من فضلك، بليز، رجاء، تكفى، يا، جماعة، يا شباب، يا بنات، هل،
    إيش، شو، وش، واش، فيه، فيها، هنا، هناك، حد، يعرف، أعرف، تعرف، موجود، يوجد، أنا، إحنا، نحن، أنت، أنتو، هو،
    هي، ده، دا، هذا، هذه، اللي، الذي، التي، مع، بين، أو، مشكلة، بخصوص، أسلم، أعدل، أجدد، أستخرج، أطلب،
     بس، كمان، برضه، يعني، طيب، يلا، يالله، قاعد، قاعدين، خلاص، عشان، علشان، لأن،
    عندي، عندنا، عندكم، عليكم، السلام عليكم، مرحبا، ازيك، كيفك، صباح الخير، مساء الخير،
    أهلا، شكرا، إن شاء الله، قريب، قريبة، مني، حاجة، شي، شيء،
    أي، كل، حتة، اليوم، يوم، النهارده، بكرة، بكرا، غدا، باكر، باجر، الآن، دلوقتي، هلأ، الحين، حالا، بسرعة، ضروري،
    صباحا، مساء، الصبح، الظهر، العصر، ساعة، دقيقة، دقايق، بعد، قبل، السبت، الثلاثاء،
    الأربعاء، الخميس، الجمعة، الجاي، القادم، الأسبوع، موعد، ميعاد،
    هيكون، هتكون، هيبقى، هتبقى، سيكون، ستكون، يكون، تكون، سيعقد، ستعقد، يعقد، تعقد، تقام، سيقام، تم، اتنقل، اتنقلت،
    تعال، تعالى، تعالي، تعالوا، قابلني، نتقابل، هنتقابل، نلتقي، استناني، مستني، مستنيك، مستنيكم، ناطرك، أنتظرك،
    يرجى، برجاء، الرجاء، الحضور، التوجه، تنبيه، هام، تذكير، إعلان، أعمل، أسوي، أجيب، آخد، آخذ، أشتري، أطلع،
    أقدم، أسأل، أستلم، أشوف، أقابل، أكلم، أقعد، أجلس، أدخل، شوية، الدكتور، الدكتورة، الأستاذ، المهندس، الساعة، الموعد،
    الميعاد، الطريق، الجاية، القادمة، دكتور، دكتورة، بروف، أستاذ، أستاذة، مهندس،
    مهندسة، باشمهندس، i, im, me, my, we, us, our, you, your, u, he, she, they, it, is, are, am, was, be,
    will, would, can, could, should, do, does, have, has, had, need, needs, want, wants, wanna, gotta, like, get, got,
    take, show, tell, give, make, use, buy, see, meet, come, going, talk, speak, ask, sit, look, know,
    how, what, which, who, when, there, here, this, that, some, any, somewhere, anywhere, something,
    someone, place, spot, way, nearby, close, around, for, with, about, regarding, problem, issue, submit, collect, renew,
    replace, grab, by, or, but, so, if, up, out, off,
    just, please, pls, plz, thanks, thank, good, hi, hey, hello, guys, ok, now, asap, today, tomorrow, tonight, morning,
    sun, mon, tue, wed, thu, fri, sat, sunday, monday, tuesday, wednesday, thursday, friday, saturday,
    afternoon, evening, noon, next, after, before, pm, held, moved, located, reminder, note, wait, waiting,
    prof, professor, mr, mrs, ms, ana, 3ayez, 3ayz, 3ayza, 3awez, 3awz, baddi, badi, bidi, abgha, momken,
    kayn, kayen, yalla, ezay, law sama7t, ya, bokra, je, veux, voudrais, est, se, trouve, pour, svp, il y a`,
};

/** Words for a room that more often mean what is held in it: سكشن 5 is a group, and no hall. */
export const EVENTS = 'محاضرة، سكشن، lecture, lec, class';

/** What is held in a room. Beside other words, one of these alone does not say which. */
export const OCCASIONS = 'امتحان، اختبار، كويز، اجتماع، exam, quiz, test, meeting, examen, reunion';

/** Words that start a personal name, written with a space after them or without. */
export const NAME_PREFIXES = 'عبد، أبو';
