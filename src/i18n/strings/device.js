export const ar = {
  location: {
    unasked: 'التطبيق لا يستخدم موقعك.',
    denied: 'لم يُسمح للتطبيق بمعرفة موقعك.',
    approximate: 'موقعك تقريبي. فعّل الموقع الدقيق لاستخدام GPS.',
    servicesOff: 'خدمة الموقع متوقفة في هذا الهاتف.',
    searching: 'جارٍ البحث عن إشارة GPS…',
    noSignal: 'لم تصل إشارة GPS إلى هذا الهاتف.',
    allow: 'استخدم موقعي',
    unknown: 'تعذّر تحديد موقعك',
    otherWays: '{{reason}} يمكنك مسح رمز إحدى اللافتات، أو اختيار مكان قريب منك.',
  },
  qr: {
    title: 'امسح رمز اللافتة',
    hint: 'ضع الرمز داخل الإطار.',
    near: 'أنا بالقرب من…',
    denied: {
      title: 'لم يُسمح باستخدام الكاميرا',
      body: 'تُستخدم الكاميرا لقراءة اللافتات وتحديد مكانك فقط. اسمح بها من الإعدادات، أو اختر مكانًا قريبًا منك.',
    },
    missing: {
      title: 'الكاميرا غير متاحة',
      body: 'اختر مكانًا قريبًا منك، أو اكتب الرمز المطبوع على اللافتة.',
    },
  },
  toast: {
    unknownCode: 'هذا الرمز ليس من خريطة الكلية.',
    unknownPlace: 'المكان الذي يشير إليه الرابط ليس في خريطة الكلية.',
    noPosition: '{{reason}} يمكنك مسح رمز إحدى اللافتات.',
  },
};

export const en = {
  location: {
    unasked: 'Location is not in use.',
    denied: 'Location is not allowed for this app.',
    approximate: 'Location is approximate. Turn on precise location to use GPS.',
    servicesOff: 'Location is turned off on this phone.',
    searching: 'Looking for a GPS signal…',
    noSignal: 'This phone is getting no GPS signal.',
    allow: 'Use my location',
    unknown: 'Your location is unknown',
    otherWays: '{{reason}} You can scan a QR sign, or pick a place near you.',
  },
  qr: {
    title: 'Scan a QR sign',
    hint: 'Hold the sign inside the frame.',
    near: 'I’m near…',
    denied: {
      title: 'The camera is not allowed',
      body: 'The camera only reads QR signs, to find where you are. Allow it in settings, or pick a place near you.',
    },
    missing: {
      title: 'The camera is not available',
      body: 'Pick a place near you, or type the code printed on the sign.',
    },
  },
  toast: {
    unknownCode: 'This code isn’t part of the campus map.',
    unknownPlace: 'The place in this link isn’t on the campus map.',
    noPosition: '{{reason}} You can scan a QR sign instead.',
  },
};
