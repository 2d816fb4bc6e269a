import { withoutIsolates } from '../../src/i18n/bidi.js';
import { smallCampus } from '../support/smallCampus.js';

// Hermes has no plural rules, so these tests run without them.
delete Intl.PluralRules;
const quantities = await import('../../src/i18n/quantities.js');
const { wordStep } = await import('../../src/services/directions/wording.js');
const { routeOn, directions } = await import('./trips.js');

const { formatDistance, formatDistanceAhead, formatFloorChanges, formatMinutes } = quantities;
const inArabic = (format, values) => values.map((value) => format(value, 'ar'));

describe('Arabic quantities', () => {
  test('minutes take every plural form', () => {
    expect(inArabic(formatMinutes, [1, 2, 3, 10, 11, 99, 100, 102, 103, 111])).toEqual([
      'دقيقة واحدة',
      'دقيقتان',
      '3 دقائق',
      '10 دقائق',
      '11 دقيقة',
      '99 دقيقة',
      '100 دقيقة',
      '102 دقيقة',
      '103 دقائق',
      '111 دقيقة',
    ]);
  });

  test('metres take every plural form, in Western digits', () => {
    expect(inArabic(formatDistance, [0, 1, 2, 3, 25, 100, 110, 120])).toEqual([
      '0 متر',
      'متر واحد',
      'متران',
      '3 أمتار',
      '25 مترًا',
      '100 متر',
      '110 أمتار',
      '120 مترًا',
    ]);
  });

  test('the dual changes case after a preposition or a verb', () => {
    expect(inArabic(formatDistanceAhead, [1, 2, 25])).toEqual([
      'بعد متر واحد',
      'بعد مترين',
      'بعد 25 مترًا',
    ]);
    expect(wordStep({ kind: 'turnLeft', walkM: 2.2 }, 'ar').detail).toBe('امشِ مترين');
  });

  test('floor changes have a form for none', () => {
    expect(inArabic(formatFloorChanges, [0, 1, 2, 3])).toEqual([
      'بلا انتقال بين الطوابق',
      'انتقال واحد بين الطوابق',
      'انتقالان بين الطوابق',
      '3 انتقالات بين الطوابق',
    ]);
  });
});

test('distances are rounded as people say them', () => {
  expect([0.2, 7.4, 9.6, 23, 98, 144, 1234].map((m) => formatDistance(m, 'en'))).toEqual([
    '1 m',
    '7 m',
    '10 m',
    '25 m',
    '100 m',
    '140 m',
    '1230 m',
  ]);
  expect(formatDistanceAhead(24, 'en')).toBe('In 25 m');
  expect([0, 1, 2].map((n) => formatFloorChanges(n, 'en'))).toEqual([
    'No floor changes',
    '1 floor change',
    '2 floor changes',
  ]);
});

describe('a whole route', () => {
  const campus = smallCampus();

  test('reads in Arabic', () => {
    expect(directions(campus, 'avenue', 'A-203', { language: 'ar', stepFree: true })).toEqual([
      'قف وعلى يمينك البوابة الرئيسية، ثم اتجه شرقًا. امشِ 60 مترًا حتى المنعطف.',
      'انعطف يسارًا. امشِ 40 مترًا حتى مدخل مبنى العمارة.',
      'ادخل مبنى العمارة، ثم امشِ 10 أمتار حتى آخره.',
      'انعطف يمينًا نحو القاعة A-001. امشِ 50 مترًا حتى المصعد، وفي طريقك تجد القاعة A-004 على يسارك.',
      'اصعد بالمصعد إلى الطابق الثاني، ثم امشِ 25 مترًا حتى الباب الأول على يسارك.',
      'تجد معمل الفيزياء (A-203) على يسارك.',
    ]);
  });

  test('reads in English', () => {
    expect(directions(campus, 'avenue', 'A-203')).toEqual([
      'With Main Gate on your right, head east. Walk 60 m to the corner.',
      'Turn left. Walk 40 m to the entrance of Architecture Building.',
      'Enter Architecture Building. Then walk 10 m to the far end.',
      'Turn left. Walk 10 m to the stairs.',
      'Take the stairs up to floor 2. Then walk 35 m to the third door on your right.',
      'Physics Lab (A-203) is on your right.',
    ]);
  });

  test('changes language from its steps alone', () => {
    const english = routeOn(campus, 'door-A-104', 'gate');
    const arabic = routeOn(campus, 'door-A-104', 'gate', { language: 'ar' });
    const words = ({ steps }) => steps.map((step) => wordStep(step, 'ar'));
    expect(words(english)).toEqual(words(arabic));
    expect(words(english)[1].title).toBe('انزل الدرج إلى الطابق الأرضي');
  });
});

describe('a name inside a sentence', () => {
  const arrival = (label, language) =>
    wordStep({ kind: 'arrive', side: 'left', place: { type: 'place', label } }, language).title;

  test('keeps its code in order', () => {
    expect(arrival({ nameAr: 'معمل الحاسب', code: '2-101' }, 'ar')).toBe(
      'تجد معمل الحاسب (\u20662-101\u2069) على يسارك',
    );
  });

  test('takes a plural verb for toilets', () => {
    expect(arrival({ nameAr: 'دورة مياه', nameEn: "Men's Toilets" }, 'en')).toBe(
      "Men's Toilets are on your left",
    );
  });

  test('stays Arabic, set apart, where there is no English one', () => {
    const title = arrival({ nameAr: 'معمل الحاسب', code: 'B-204' }, 'en');
    expect(title).toMatch(/^\u2067معمل الحاسب\u2069/);
    expect(withoutIsolates(title)).toBe('معمل الحاسب (B-204) is on your left');
  });
});

describe('Arabic', () => {
  const room = (nameAr) => ({ type: 'place', label: { nameAr }, door: true });
  const words = (step) => Object.values(wordStep(step, 'ar')).filter(Boolean).join(' | ');
  const clerk = room('أمين معامل ميكانيكا');
  const turn = (relation) => ({ kind: 'turnLeft', landmark: { relation, ...clerk } });

  test.each([
    [
      { kind: 'turnLeft', walkM: 5, goal: { ...clerk, past: true } },
      'انعطف يسارًا | امشِ 5 أمتار حتى تتجاوز باب أمين معامل ميكانيكا',
    ],
    [turn('after'), 'انعطف يسارًا بعد باب أمين معامل ميكانيكا'],
    [turn('at'), 'انعطف يسارًا عند باب أمين معامل ميكانيكا'],
    [turn('into'), 'انعطف يسارًا وادخل من باب أمين معامل ميكانيكا'],
    [{ kind: 'arrive', side: 'left', place: clerk }, 'تجد باب أمين معامل ميكانيكا على يسارك'],
    [
      { kind: 'walk', from: 'room', place: room('دورة مياه السيدات') },
      'عند خروجك من دورة مياه السيدات، تابع إلى الأمام',
    ],
    [
      { kind: 'arrive', side: 'left', doorCount: 1, place: room('غرفة 2096') },
      'تجد الغرفة 2096 عند الباب الأول على يسارك',
    ],
    [{ kind: 'walk', from: 'sign' }, 'قف ووجهك إلى اللافتة، ثم تابع إلى الأمام'],
    [{ kind: 'walk', keep: 'right' }, 'خذ الطريق الأيمن عند المفترق'],
    [{ kind: 'walk', keep: 'right', buildingId: 'A' }, 'خذ الممر الأيمن عند المفترق'],
    [
      { kind: 'turnRight', turn: 'sharp', walkM: 30, curves: 'left' },
      'انعطف بشدة إلى اليمين | امشِ 30 مترًا، واتبع الطريق وهو ينحني يسارًا',
    ],
    [
      { kind: 'takeStairs', vertical: 'up', side: 'right', level: 1 },
      'اصعد الدرج على يمينك إلى الطابق الأول',
    ],
  ])('reads naturally, case %#', (step, expected) => expect(words(step)).toBe(expected));
});
