// What people call things. This file is data only: add words to a list, or a list of your own.
// Words and phrases are separated by commas. The article, hamzas, vowel marks, the English
// -s and the ـات of a word in ـة need no entry of their own.

/**
 * Kinds of place. A place is of a kind if it has that `category` or `type`, or if its Arabic name
 * begins with one of the words. With `anyWillDo`, the nearest comes first whatever it is called.
 */
export const KINDS = [
  {
    category: 'lectureHall',
    words: `قاعة، مدرج، مدرجات، قاعة محاضرات، محاضرة، قاعة دراسية، قاعة تدريس، غرفة صفية، فصل، فصول، صف،
      سكشن، سكاشن، كلاس، هول، hall, lecture, lecture hall, lecture room, lecture theatre,
      classroom, class, class room, auditorium, amphitheatre, amphitheater, amphi`,
  },
  {
    category: 'lab',
    anyWillDo: true,
    words: 'معمل، معامل، مختبر، مختبرات، مخبر، مخابر، لاب، لابات، lab, laboratory, labo',
  },
  { category: 'office', anyWillDo: true, words: 'مكتب، مكاتب، أوفيس، office' },
  { category: 'facility', anyWillDo: true, words: 'مرفق، مرافق، facility' },
  {
    type: 'toilets',
    anyWillDo: true,
    words: `دورة مياه، دورة مية، حمام، حمامات، تواليت، توالت، مرحاض، مراحيض، بيت الراحة، بيت الخلاء،
      مرافق صحية، دبليو سي، wc, w.c., toilet, toilette, restroom, rest room, bathroom, washroom,
      lavatory, loo`,
  },
  {
    type: 'prayer',
    anyWillDo: true,
    words: `مصلى، مصلية، مصلا، مسجد، مساجد، صلاة، غرفة صلاة، قاعة صلاة، prayer, prayer room,
      prayer hall, pray, mosque, masjid, musalla, musallah`,
  },
  {
    type: 'food',
    words: `كافتيريا، كافيتريا، كافتريا، كافيتيريا، كفتيريا، كافيه، كوفي، مقهى، قهوة، شاي، مطعم،
      مطاعم، مقصف، كانتين، كنتين، بوفيه، كشك، أكل، طعام، غداء، فطار، فطور، سندوتش، سندويش،
      cafeteria, cafe, coffee, coffee shop, canteen, restaurant, food, food court, eat, lunch,
      snack, kiosk`,
  },
  { type: 'library', words: 'مكتبة، لايبرري، library' },
  {
    type: 'clinic',
    words: `عيادة، طبيب، إسعاف، إسعافات أولية، مستوصف، طبابة، إدارة طبية، وحدة صحية، مركز صحي،
      مركز طبي، ممرضة، clinic, first aid, nurse, infirmary, health centre, health center,
      medical centre, medical center`,
  },
  {
    type: 'printing',
    words: `طباعة، تصوير، مطبعة، طابعة، نسخ، برنت، فوتوكوبي، مركز تصوير، مركز طباعة، مركز نسخ،
      تصوير ورق، تصوير أوراق، طباعة ورق، أطبع، print,
      printing, printer, print shop, copy, copy shop, copy centre, copy center, photocopy`,
  },
  { type: 'gate', words: 'بوابة، باب، مدخل، مخرج، gate, entrance, exit' },
  {
    type: 'atm',
    words: 'صراف، صراف آلي، صرافة، ماكينة صرف، ماكينة فلوس، مكنة فلوس، سحب فلوس، atm, cash machine',
  },
  {
    type: 'parking',
    words: `موقف، مواقف، موقف سيارات، مواقف سيارات، جراج، كراج، باركنج، باركينج، مصف، parking,
      car park`,
  },
];

/** What sets one toilet or prayer room apart: the place's own field, or the word in its name. */
export const QUALITIES = [
  {
    field: 'audience',
    value: 'women',
    types: ['toilets', 'prayer'],
    words: `سيدات، نساء، نسائي، بنات، بناتي، طالبات، إناث، حريم، حريمي، ستات، نسوان، صبايا، women,
      woman, ladies, female, girls`,
  },
  {
    field: 'audience',
    value: 'men',
    types: ['toilets', 'prayer'],
    words: `رجال، رجالي، رجالة، بنين، أولاد، ولاد، شباب، طلاب، طلبة، ذكور، men, man, gents,
      gentlemen, male, boys`,
  },
  {
    field: 'wheelchair',
    value: true,
    types: ['toilets'],
    words: `ذوي الإعاقة، ذوي الهمم، أصحاب الهمم، ذوي الاحتياجات، ذوي الاحتياجات الخاصة،
      احتياجات خاصة، إعاقة، معاقين، معوقين، كرسي متحرك، كراسي متحركة، مهيأة، ميسرة، accessible,
      accessibility, wheelchair, disabled, disability, handicap, handicapped, special needs`,
  },
];

/** Words that find each other, wherever they stand in a name. */
export const SYNONYMS = [
  // Services and people
  `شؤون الطلاب، شؤون الطلبة، شؤون طلابية، تسجيل، مسجل، قبول، قبول وتسجيل، student affairs,
    student services, registration, registrar, admissions, enrolment, enrollment`,
  'شؤون، affairs',
  'طلاب، طلبة، طالب، طلابي، student',
  'رعاية الشباب، رعاية الطلاب، نشاط طلابي، أنشطة طلابية، youth welfare, student activities',
  'اتحاد، union',
  'حسابات، محاسبة، مالية، accounts, accounting, finance',
  `خزينة، خزنة، مالية، محاسبة، صندوق، رسوم، مصاريف، مصروفات، دفع، أدفع، cashier, treasury, finance,
    bursar, fees`,
  'امتحان، امتحانات، اختبار، كنترول، exam, examination',
  'دراسات عليا، ماجستير، دكتوراه، postgraduate, postgrad, graduate studies',
  'خريجين، خريجون، alumni, graduates',
  'عميد، عميدة، عمادة، dean, deanery',
  'وكيل، وكيلة، نائب العميد، مساعد العميد، vice dean, deputy dean',
  'رئيس، رئيسة، رئاسة، head, chair, chairman',
  'قسم، أقسام، department, dept',
  'سكرتارية، سكرتير، سكرتيرة، ديوان، secretary, secretariat',
  'إدارة، إداري، administration, admin',
  'هيئة التدريس، أساتذة، دكاترة، مدرسين، staff, professors, lecturers',
  'معيد، معيدين، معيدون، هيئة معاونة، teaching assistant, ta',
  'أمن، حرس، حراسة، سكيورتي، security, guard',
  'استعلامات، استقبال، ريسبشن، reception, information desk, info, enquiries',
  'دعم فني، تقنية المعلومات، تكنولوجيا المعلومات، it support, help desk, helpdesk',
  'مفقودات، lost and found, lost property',
  'إرشاد، مرشد، advising, adviser, advisor',
  'تدريب، training',
  'كارنيه، كرنيه، بطاقة جامعية، هوية جامعية، student id, id card',
  'موارد بشرية، شؤون الموظفين، شؤون العاملين، human resources, hr',
  'فرقة، سنة، year',
  'إعدادي، تحضيري، preparatory, prep',
  'طالبات، بنات، سيدات، نساء، women, girls, ladies',
  // Rooms and grounds
  'كافتيريا، كافيتريا، كافتريا، كافيتيريا، كفتيريا، cafeteria',
  'مطعم، restaurant',
  'مسجد، جامع، mosque, masjid',
  'نادي، club',
  'خوادم، خادم، سيرفر، سيرفرات، server',
  'ورشة، ورش، مشغل، مشاغل، workshop',
  'مرسم، مراسم، صالة رسم، قاعة رسم، استوديو، ستوديو، أتيليه، studio, drawing hall, drawing room',
  'قاعة، صالة، hall',
  'اجتماع، اجتماعات، meeting',
  'مؤتمر، مؤتمرات، conference',
  'ندوة، سيمنار، سمينار، seminar',
  'مسرح، theatre, theater',
  'مذاكرة، مطالعة، قراءة، استذكار، study, reading',
  'استراحة، lounge, common room',
  'مخزن، مخازن، مستودع، store, storage, storeroom',
  'قرطاسية، أدوات مكتبية، stationery, bookshop, bookstore',
  'وضوء، ميضأة، متوضأ، موضأ، ablution, wudu',
  'حمام سباحة، مسبح، بيسين، pool, swimming pool',
  'ملعب، ملاعب، pitch, playground, sports field',
  'جيم، صالة رياضية، صالة ألعاب، gym, sports hall',
  'ساحة، فناء، حوش، باحة، courtyard, square, plaza',
  'حديقة، جنينة، garden',
  'مركز، سنتر، centre, center',
  'رئيسي، main',
  'كبير، كبرى، large, big, great, grand',
  'شمالي، شمال، north, northern',
  'جنوبي، جنوب، south, southern',
  'شرقي، شرق، east, eastern',
  'غربي، غرب، west, western',
  // Subjects
  'هندسة، هندسي، engineering',
  'حاسب، حاسبات، حاسب آلي، حاسوب، حواسيب، كمبيوتر، كومبيوتر، computer, computing, pc',
  'مدني، civil',
  'عمارة، معماري، architecture, architectural',
  'كهرباء، كهربائي، كهربي، electrical, electric, electricity',
  'ميكانيكا، ميكانيك، ميكانيكي، mechanics, mechanical',
  'إلكترونيات، إلكترون، إلكترونكس، electronics',
  'اتصالات، communications, comms, telecom, telecommunications',
  'كيمياء، كيميائي، كيميا، كيماوي، chemistry, chemical',
  'فيزياء، فيزيائي، physics',
  'موائع، سوائل، فلويد، fluid',
  'هيدروليكا، هيدروليك، هيدروليكي، hydraulics',
  'دوائر، دارات، سيركت، سيركتس، circuit',
  'شبكة، نتورك، network',
  'برمجة، برمجيات، سوفتوير، programming, software',
  'تحكم، كنترول، control',
  'آلات، ماكينات، مكائن، مكن، ماشين، machine',
  'قوى، قدرة، باور، power',
  'طاقة، energy',
  'جهد، توتر، فولتية، فولت، فولتج، voltage',
  'عالي، هاي، high',
  'نظم، أنظمة، نظام، system',
  'اصطناعي، صناعي، artificial',
  'أمن المعلومات، أمن سيبراني، information security, cybersecurity, cyber security',
  'إشارة، سيجنال، signal',
  'قياس، قياسات، measurement',
  'تصميم، ديزاين، design',
  'إنتاج، تصنيع، production, manufacturing',
  'بيئة، بيئي، environment, environmental',
  'بترول، نفط، petroleum',
  'أحياء، بيولوجيا، biology',
  'حرارة، حراري، ثيرمو، heat, thermal',
  'خرسانة، بيتون، باطون، concrete',
  'تربة، soil',
  'مساحة، surveying, survey',
  'مواد، materials',
  'إنشاءات، إنشائي، منشآت، structures, structural',
  'روبوت، روبوتات، روبوتكس، robot, robotics',
  'رسم، drawing',
  'مشروع، مشروعات، مشاريع، project',
  'بحث، بحوث، أبحاث، research',
];

/** Floors that have a name and no number. */
export const LEVELS = [
  { level: 0, words: 'أرضي، ground' },
  { level: -1, words: 'سفلي، بدروم، بدرون، قبو، سرداب، تسوية، تحت الأرض، basement' },
];

export const FLOOR_WORDS = 'دور، طابق، floor, level, storey';

export const BUILDING_WORDS = 'مبنى، مبنا، بناية، بناء، بلوك، building, bldg, block';

/** Words that a query may hold and a name may lack. */
export const FILLERS = `ال، و، في، ف، من، إلى، على، عند، مع، بتاع، بتاعة، تبع، حق، مال، رقم، نمرة،
  غرفة، وحدة، دائرة، شعبة، الكلية، الجامعة، حجرة، أوضة، روم، مكان، فين، وين، أين، أقرب، عايز، عاوز، عايزة، بدي، أبغى، أبغا، أبي، أريد،
  أروح، كيف، إزاي، شلون، أوصل، ألاقي، ممكن، لو سمحت، من فضلك، يا، بروف،
  دكتور، دكتورة، د، أ.د، أستاذ، أستاذة، مهندس، مهندسة، the, of, for, and, in, on, at, to, s,
  al, el, no, number, room, where, is, nearest, closest, near me, please, how do i get, how to get,
  faculty, college, university, dr, prof, professor`;

/** Words that start a personal name, written with a space after them or without. */
export const NAME_PREFIXES = 'عبد، أبو';
