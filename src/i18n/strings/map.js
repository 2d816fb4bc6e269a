export const ar = {
  map: {
    label: 'خريطة الكلية',
    search: 'ابحث عن قاعة أو معمل',
    saved: 'أماكني',
    menu: 'الإعدادات',
    myLocation: 'اعرض موقعي',
    wholeCampus: 'اعرض الكلية كاملة',
    recentre: 'العودة إلى المسار',
    northUp: 'اجعل الشمال إلى الأعلى',
    faceTheWay: 'وجّه الخريطة مع اتجاه سيري',
    floors: 'الطوابق',
    floorOnRoute: '{{floor}}، يمر به المسار',
    demo: 'كلية تجريبية',
    failed: 'تعذّر عرض الخريطة. ما زال البحث والإرشادات المكتوبة يعملان.',
  },
};

export const en = {
  map: {
    label: 'Campus map',
    search: 'Search for a room',
    saved: 'Saved',
    menu: 'Settings',
    myLocation: 'Show my location',
    wholeCampus: 'Show the whole campus',
    recentre: 'Back to the route',
    northUp: 'Put north at the top',
    faceTheWay: 'Turn the map the way I am walking',
    floors: 'Floors',
    floorOnRoute: '{{floor}}, on the route',
    demo: 'Demo campus',
    failed: 'The map could not be drawn. Search and written directions still work.',
  },
};
