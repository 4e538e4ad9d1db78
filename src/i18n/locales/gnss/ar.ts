import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  accuracy: 'الدقة',
  needsLocation: 'تتطلب إشارات الأقمار إذن الموقع الدقيق.',
  retry: 'إعادة المحاولة',
  standardPosition: 'الموقع العادي',
  stop: 'إيقاف',
  supported: 'مدعوم',
  unsupported: {
    badge: 'غير مدعوم',
    title: 'دقة السنتيمترات تحتاج إلى مستقبِل',
    message: 'لا يشارك هذا الهاتف إشارات الأقمار المفصّلة. يمكنك مع ذلك حفظ النقاط بدقة بضعة أمتار.',
  },
  fix: {
    label: 'نوع الحل: {{name}}',
    none: 'لا حل',
    missing: 'لا موقع',
    single: 'منفرد',
    float: 'عائم',
    refining: 'عائم · يتحسّن',
    fixed: 'ثابت',
    standard: 'عادي',
  },
  noSolution: {
    too_few_satellites: {
      title: 'جارٍ البحث عن الأقمار',
      message: 'أسرع في الخارج تحت سماء مكشوفة',
    },
    no_ephemeris: {
      title: 'جارٍ قراءة مدارات الأقمار',
      message: 'نحو دقيقة تحت سماء مكشوفة',
    },
    inconsistent_measurements: {
      title: 'الإشارات متضاربة',
      message: 'ابتعد عن الجدران والأشجار',
    },
  },
  noOrbits: {
    title: 'لا توجد مدارات بعد',
    message: 'نزّلها (بضعة ميغابايت) لتعمل نحو ساعتين. لا يُرسل موقعك.',
    action: 'تنزيل',
    downloading: 'جارٍ تنزيل المدارات…',
    failed: 'تعذّر الحصول على المدارات',
    failures: {
      unreachable: 'تحقق من اتصالك بالإنترنت.',
      timeout: 'اتصالك بطيء جدًا هنا.',
      http_error: 'الخادم لا يوفّرها الآن.',
      corrupted: 'تتعذّر قراءة الملف المنزَّل.',
      outdated: 'لا مدارات سارية في الملف. تحقق من تاريخ هاتفك ووقته.',
    },
  },
  wrongBase: {
    title: 'موقع المحطة المرجعية منحرف بنحو {{distance}}',
    message: 'الموقع الذي تعلنه خاطئ، لذا لا تُستخدم تصحيحاتها.',
    action: 'تغيير',
  },
  sky: {
    description: 'مخطط السماء. الأقمار المستخدمة: {{used}} من {{total}}.',
    count: '{{used}} من {{total}}',
    satellites: 'الأقمار',
    used: 'مستخدم',
    unused: 'غير مستخدم',
  },
  signal: {
    title: 'قوة الإشارة',
    description: '{{name}}: المستخدم {{used}} من {{total}}، متوسط القوة {{strength}} ديسيبل هرتز',
  },
  capabilities: {
    phone: 'ما يوفّره هذا الهاتف',
    external: 'ما يوفّره مستقبِلك',
    yes: 'نعم',
    no: 'لا',
    unknown: 'ليس بعد',
    rawSignals: 'الإشارات الخام',
    dualFrequency: 'تردد مزدوج',
    carrierPhase: 'طور الموجة الحاملة',
    navigationMessages: 'رسائل الملاحة',
    positions: 'موقع يحسبه بنفسه (NMEA)',
    accuracyReports: 'دقته (GST)',
  },
  stream: {
    off: 'متوقف',
    connecting: 'جارٍ الاتصال…',
    receiving: 'يستقبل · {{age}}',
    reconnecting: 'جارٍ إعادة الاتصال…',
    failed: 'راجع الإعدادات',
  },
  corrections: {
    title: 'التصحيحات',
    enable: 'استخدام التصحيحات',
    description: 'قد تحسّن دقة موقعك إلى بضعة سنتيمترات. تتطلب اتصالًا.',
    baseline: 'بُعد المحطة المرجعية',
    distantBase: 'بعيدة جدًا لدقة السنتيمترات. اختر نقطة بث أقرب.',
    lost: 'انقطعت التصحيحات.',
    lostWithAccuracy: 'انقطعت التصحيحات. الدقة الآن {{accuracy}}.',
  },
  form: {
    provider: 'من مزوّد التصحيحات',
    host: 'عنوان خادم البث',
    port: 'المنفذ',
    mountpoint: 'نقطة البث',
    user: 'اسم المستخدم',
    password: 'كلمة المرور',
    passwordHelp: 'تُحفظ بأمان على هذا الهاتف',
    tls: 'تشفير الاتصال',
    tlsDescription: 'يحمي TLS كلمة مرورك.',
    sendPosition: 'إرسال موقعي',
    sendPositionDescription: 'تحتاجه بعض الشبكات لاختيار محطة قريبة.',
    ephemerisMountpoint: 'نقطة بث المدارات',
    ephemerisHelp: 'اختياري. يلزم إذا لم يوفّر المستقبِل ولا نقطة البث المدارات.',
    connect: 'حفظ واتصال',
    invalidHost: 'أدخل اسم مضيف أو عنوان IP.',
    invalidPort: '1 إلى 65535',
    invalidMountpoint: 'استخدم حروفًا لاتينية وأرقامًا دون مسافات.',
    invalidUser: 'لا يمكن أن يحتوي الاسم على نقطتين رأسيتين.',
  },
  deleteCaster: {
    action: 'حذف خادم البث',
    title: 'حذف خادم البث؟',
    message: 'سيُزال عنوانه وكلمة مرورك من هذا الهاتف.',
  },
  consent: {
    plainText: {
      title: 'الاتصال دون تشفير؟',
      message:
        'قد يقرأ آخرون على الشبكة كلمة مرورك وأي موقع ترسله إلى {{host}}، أو يعدّلون التصحيحات.',
      confirm: 'اتصال',
    },
    position: {
      title: 'إرسال موقعك؟',
      message:
        'سيتلقى {{host}} موقعك الدقيق كل 10 ثوانٍ أثناء الاتصال لاختيار التصحيحات المناسبة لمكانك.',
      confirm: 'إرسال',
    },
  },
  mountpoints: {
    action: 'الاختيار من قائمة الخادم',
    title: 'نقاط البث',
    loading: 'جارٍ جلب القائمة…',
    search: 'ابحث بالاسم أو المدينة',
    needsPosition: 'تتطلب موقعك',
    unsupported: 'غير مدعومة',
    empty: 'لم يُعثر على نقاط بث. يمكنك كتابة واحدة في النموذج.',
    more: 'يُعرض {{shown}} من {{total}}. ابحث للعثور على البقية.',
  },
  failures: {
    offline: {
      title: 'أنت غير متصل',
      message: 'تتطلب التصحيحات بيانات الجوال أو الواي فاي.',
    },
    unauthorized: {
      title: 'اسم المستخدم أو كلمة المرور غير صحيحة',
      message: 'تحقق منهما ومن حالة الأحرف.',
    },
    forbidden: {
      title: 'رُفض الوصول',
      message: 'اسأل المزوّد إن كان حسابك يشمل نقطة البث هذه.',
    },
    unknown_mountpoint: {
      title: 'نقطة البث غير موجودة',
      message: 'تحقق من اسمها أو اختر واحدة من القائمة.',
    },
    timeout: {
      title: 'خادم البث لا يستجيب',
      message: 'تحقق من الشبكة والمنفذ ومن دعمه للتشفير.',
    },
    unreachable: {
      title: 'تعذّر الوصول إلى خادم البث',
      message: 'تحقق من العنوان والمنفذ.',
    },
    closed: {
      title: 'أُغلق الاتصال',
      message: 'إذا تكرر ذلك فتحقق من المنفذ والتشفير.',
    },
    tls_handshake: {
      title: 'هذا المنفذ لا يدعم التشفير',
      message: 'استخدم منفذ TLS لدى المزوّد أو أوقف التشفير.',
      action: 'إيقاف',
    },
    certificate: {
      title: 'تعذّر التحقق من هوية الخادم',
      message: 'لم تُرسل كلمة مرورك. تحقق من العنوان وتاريخ الهاتف.',
    },
    caster_error: {
      title: 'أبلغ خادم البث عن خطأ',
      message: 'قد يكون مشغولًا. حاول لاحقًا.',
    },
    not_ntrip: {
      title: 'هذا ليس خادم بث',
      message: 'تحقق من العنوان والمنفذ، أو سجّل الدخول إلى شبكة الواي فاي.',
    },
    no_data: {
      title: 'تم الاتصال لكن لا تصل بيانات',
      message: 'قد تكون المحطة متوقفة أو تنتظر موقعك.',
    },
    unusable_data: {
      title: 'لا يمكن استخدام هذا البث',
      message: 'اختر نقطة بث RTCM\u00A03 تتضمن الأرصاد وموقع المحطة.',
    },
    keychain: {
      title: 'تعذّرت قراءة كلمة المرور',
      message: 'أدخلها مجددًا ثم احفظ.',
    },
    too_large: {
      title: 'القائمة طويلة جدًا',
      message: 'اكتب نقطة البث في النموذج.',
    },
  },
  localNetwork: {
    title: 'لا وصول إلى الشبكة المحلية',
    message: 'يلزم للوصول إلى الأجهزة على شبكتك.',
  },
  receiver: {
    title: 'المستقبِل',
    enable: 'استخدام مستقبِل خارجي',
    description: 'هوائيّه هو السبيل الموثوق لدقة السنتيمترات على أي هاتف.',
    host: 'عنوان المستقبِل',
    instructions:
      'اتصل بشبكة الواي فاي نفسها التي عليها المستقبِل. في إعداداته، فعّل خادم TCP بمخرجات NMEA (رسائل GGA وGST وRMC) أو RTCM\u00A03 (رسائل MSM7)، مرة في الثانية على الأقل.',
    unreachable: {
      title: 'لا بيانات من المستقبِل',
      message: 'تحقق من تشغيله ومن الشبكة والعنوان والمنفذ.',
    },
    unusable: {
      title: 'لا يرسل المستقبِل بيانات صالحة',
      message: 'أعد تشغيله واضبط مخرجاته على NMEA مع GGA، أو RTCM\u00A03 مع MSM7.',
    },
    wifi: 'واي فاي',
    wifiTitle: 'مستقبِل واي فاي',
    enterAddress: 'إدخال عنوان',
    phone: 'هذا الهاتف',
    addressDescription: 'لمستقبِل على شبكتك',
    phoneDescription: 'هوائيّه المدمج',
    connected: 'متصل',
    satellites: 'الأقمار المستخدمة: {{value}}',
  },
  noAccuracy: {
    title: 'المستقبِل لا يبلّغ عن دقته',
    message: 'القيمة ~ تقريبية فقط. فعّل رسائل GST فيه.',
  },
  bluetooth: {
    title: 'بلوتوث',
    searching: 'جارٍ البحث…',
    le: 'قريب',
    spp: 'مقترن',
    unreachable: 'تأكد من أنه يعمل وقريب، ومن تشغيل البلوتوث.',
    permission: {
      title: 'اعثر على المستقبِلات القريبة',
      message: 'يحتاج التطبيق إلى إذن البلوتوث.',
    },
    scanning: {
      title: 'لم يُعثر على مستقبِل بعد',
      message: 'شغّله. بعضها يتطلب الاقتران أولًا من إعدادات الهاتف.',
    },
    off: {
      title: 'البلوتوث متوقف',
      message: 'شغّله من إعدادات الهاتف.',
    },
    unsupported: {
      title: 'لا بلوتوث في هذا الهاتف',
      message: 'صِل المستقبِل عبر الواي فاي.',
    },
    failed: {
      title: 'لم يبدأ البحث',
      message: 'أوقف البلوتوث ثم شغّله من جديد.',
    },
  },
};
