export const ar = {
  onboarding: {
    progress: 'الصفحة {{page}} من {{pages}}',
    search: {
      title: 'اعثر على أي قاعة',
      body: 'ابحث بالاسم أو برقم الغرفة، بالعربية أو الإنجليزية، ونرشدك حتى الباب. لا حاجة إلى الإنترنت.',
    },
    qr: {
      title: 'امسح الرمز لتعرف مكانك',
      body: 'لا تصل إشارة GPS إلى داخل المباني. امسح رمز QR المعلّق على الحائط ليبدأ مسارك من هناك.',
    },
    stepFree: {
      title: 'مسارات بلا درج',
      body: 'تستخدم هذه المسارات المصاعد والمنحدرات بدل الدرج. يمكنك تغيير اختيارك في أي مسار.',
    },
    location: 'خارج المباني، يبدأ المسار من موقعك. تبقى بيانات موقعك في هاتفك.',
    next: 'التالي',
    allowLocation: 'استخدم موقعي',
    skipLocation: 'ليس الآن',
  },
};

export const en = {
  onboarding: {
    progress: 'Page {{page}} of {{pages}}',
    search: {
      title: 'Find any room',
      body: 'Search by name or room code, in Arabic or English, and get directions to the door. No internet needed.',
    },
    qr: {
      title: 'Scan to say “I am here”',
      body: 'GPS does not reach indoors. Scan a QR sign on the wall and your route starts from that spot.',
    },
    stepFree: {
      title: 'Routes without stairs',
      body: 'Step-free routes use only lifts and ramps. You can change this for any route.',
    },
    location: 'Outdoors, your location shows where to start. It never leaves your phone.',
    next: 'Next',
    allowLocation: 'Use my location',
    skipLocation: 'Not now',
  },
};
