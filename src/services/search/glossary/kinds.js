// The glossary is data only, and model-written. Words and phrases are separated by commas. The
// article, hamzas, vowel marks, accents, the English -s and the ـات of a word in ـة need no entry.

/**
 * What people call each category and type of place. A place is of a kind if it has that `category`
 * or `type`, or if its Arabic name begins with one of the words. The `words` count as its aliases
 * from their first letter, and the `rarerWords` once they are whole. Where a word is also in a topic,
 * as مطعم is, the places that are called so lead. For any other word the nearest will do.
 */
export const KINDS = [
  {
    category: 'lectureHall',
    words: `قاعة، مدرج، مدرجات، قاعة محاضرات، محاضرة، قاعة دراسية، قاعة تدريس، غرفة صفية، فصل، فصول، صف،
      سكشن، سكاشن، كلاس، هول، hall, lecture, lecture hall, lecture room, lecture theatre,
      classroom, class, class room, auditorium, amphitheatre, amphitheater, amphi`,
    rarerWords: `أمفي، انفي، صفوف، ليكتشر هول، lec, lh, lecture theater, tutorial room, salle de cours, salle de classe,
      salle de td`,
  },
  {
    category: 'lab',
    words: 'معمل، معامل، مختبر، مختبرات، مخبر، مخابر، لاب، لابات، lab, laboratory, labo',
    rarerWords: 'لابو، laboratoire, salle de tp, tp',
  },
  { category: 'office', words: 'مكتب، مكاتب، أوفيس، office', rarerWords: 'بيرو، bureau, bureaux' },
  { category: 'facility', words: 'مرفق، مرافق، facility' },
  {
    type: 'toilets',
    words: `دورة مياه، دورة مية، حمام، حمامات، تواليت، توالت، مرحاض، مراحيض، بيت الراحة، بيت الخلاء،
      مرافق صحية، دبليو سي، wc, w.c., toilet, toilette, restroom, rest room, bathroom, washroom,
      lavatory, loo`,
    rarerWords: `دورات، دورة ماء، بيت الماء، بيت الما، بيت الأدب، كابينيه، ميحاض، صحيات، مغاسل، باثروم،
      ladies room, mens room, womens room, gents, bath room, wash room, sanitaires, water closet`,
  },
  {
    type: 'prayer',
    words: `مصلى، مصلية، مصلا، مسجد، مساجد، صلاة، غرفة صلاة، قاعة صلاة، prayer, prayer room,
      prayer hall, pray, mosque, masjid, musalla, musallah`,
    rarerWords: `مصليات، جامع، زاوية صلاة، praying, salah, salat, salle de priere, priere, mosquee,
      faith room`,
  },
  {
    type: 'food',
    words: `كافتيريا، كافيتريا، كافتريا، كافيتيريا، كفتيريا، كافيه، كوفي، مقهى، قهوة، شاي، مطعم،
      مطاعم، مقصف، كانتين، كنتين، بوفيه، كشك، أكل، طعام، غداء، فطار، فطور، سندوتش، سندويش،
      cafeteria, cafe, coffee, coffee shop, canteen, restaurant, food, food court, eat, lunch,
      snack, kiosk`,
    rarerWords: `كفتريا، كوفي شوب، أكشاك، مشرب، caf, buffet, snack bar, dining, dining hall, cantine,
      buvette, resto, refectoire`,
  },
  { type: 'library', words: 'مكتبة، لايبرري، library', rarerWords: 'lib, bibliotheque, biblio' },
  {
    type: 'clinic',
    words: `عيادة، طبيب، إسعاف، إسعافات أولية، مستوصف، طبابة، إدارة طبية، وحدة صحية، مركز صحي،
      مركز طبي، ممرضة، clinic, first aid, nurse, infirmary, health centre, health center,
      medical centre, medical center`,
    rarerWords: `طبيبة، ممرض، مصحة، وحدة طبية، وحدة علاجية، خدمات طبية، نقطة طبية، medic, physician,
      medical room, medical unit, health services, sick bay, infirmerie, medecin, clinique`,
  },
  {
    type: 'printing',
    words: `طباعة، تصوير، مطبعة، طابعة، نسخ، برنت، فوتوكوبي، مركز تصوير، مركز طباعة، مركز نسخ،
      تصوير ورق، تصوير أوراق، طباعة ورق، أطبع، print, printing, printer, print shop, copy,
      copy shop, copy centre, copy center, photocopy`,
    rarerWords: `برنتر، استنساخ، مكتبة تصوير، photocopier, photocopying, copier, xerox, reprographics,
      reprographie, photocopie, impression, imprimante, imprimerie, tirage`,
  },
  {
    type: 'gate',
    words: 'بوابة، باب، مدخل، مخرج، gate, entrance, exit',
    rarerWords: 'أبواب، مداخل، جيت، entry, way out, way in, portail, entree, sortie, porte',
  },
  {
    type: 'atm',
    words: 'صراف، صراف آلي، صرافة، ماكينة صرف، ماكينة فلوس، مكنة فلوس، سحب فلوس، atm, cash machine',
    rarerWords: `ماكينة صراف، ماكينة سحب، مكينة صراف، مكنة سحب، شباك آلي، شباك أوتوماتيكي، موزع آلي،
      اي تي ام، ايه تي ام، cashpoint, cash point, bank machine, distributeur, guichet automatique, gab`,
  },
  {
    type: 'parking',
    words: `موقف، مواقف، موقف سيارات، مواقف سيارات، جراج، كراج، باركنج، باركينج، مصف، parking,
      car park`,
    rarerWords: `ركنة، مرآب، قراج، مصفات، مصف سيارات، مربض، parking lot, carpark, car parking, garage,
      stationnement`,
  },
  {
    type: 'busStop',
    words: 'محطة حافلات، موقف حافلات، موقف باص، محطة أتوبيس، موقف أتوبيس، bus stop',
    rarerWords: `محطة باص، محطة باصات، موقف باصات، باص، باصات، أتوبيس، أتوبيسات، حافلة، طوبيس، bus,
      bus station, shuttle, arret de bus`,
  },
];

/** What sets one toilet or prayer room apart: the place's own field, or the word in its name. */
export const QUALITIES = [
  {
    field: 'audience',
    value: 'women',
    words: `سيدات، نساء، نسائي، بنات، بناتي، طالبات، إناث، حريم، حريمي، ستات، نسوان، صبايا، نسا، women,
      woman, ladies, lady, female, girls, sisters, ladies room, womens room, femmes, filles, dames`,
  },
  {
    field: 'audience',
    value: 'men',
    words: `رجال، رجالي، رجالة، بنين، أولاد، ولاد، شباب، طلاب، طلبة، ذكور، رياييل، رجاجيل، men, mens,
      man, gents, gentlemen, male, boys, brothers, mens room, hommes, garcons`,
  },
  {
    field: 'wheelchair',
    value: true,
    words: `ذوي الإعاقة، ذوي الهمم، أصحاب الهمم، ذوي الاحتياجات، ذوي الاحتياجات الخاصة،
      احتياجات خاصة، إعاقة، معاقين، معوقين، معاق، كرسي متحرك، كراسي متحركة، مهيأة، ميسرة، accessible,
      accessibility, wheelchair, disabled, disability, handicap, handicapped, special needs,
      handicape, pmr`,
  },
];

/** Floors that have a name and no number. */
export const LEVELS = [
  { level: 0, words: 'أرضي، ground, rez de chaussee, rdc' },
  {
    level: -1,
    words: 'سفلي، بدروم، بدرون، قبو، سرداب، تسوية، تحت الأرض، basement, underground, sous sol',
  },
];
