// A topic is a line of words that find each other; an indented line carries on the one above.
// After a `>` come the places that serve where nothing is called so, the best first.

/** The offices, people, rooms and grounds of a university. */
export const CAMPUS_LIFE = `
شؤون الطلاب، شؤون الطلبة، شؤون طلابية، شؤون التعليم، تمدرس، عمادة شؤون الطلاب، عمادة شؤون الطلبة، student affairs,
  dean of students, scolarite, affaires estudiantines > تسجيل
خدمات طلابية، خدمات الطلاب، خدمات الطلبة، student services, student centre, student center > شؤون الطلاب
تسجيل، مسجل، قبول، قبول وتسجيل، عمادة القبول، عمادة القبول والتسجيل، عمادة التسجيل، تقديم، registration,
  registrar, registry, admissions, enrolment, enrollment, inscription > شؤون الطلاب
شؤون، affairs, affaires
طلاب، طلبة، طالب، طلابي، student, etudiant
طالبات، بنات، سيدات، نساء، women, girls, ladies, female, femmes
وافدين، وافدون، وافد، أجانب، دوليين، دوليون، دولي، مغتربين، international, foreign, foreigner, overseas,
  etranger
أجنبي، foreign, etranger
رعاية الشباب، رعاية الطلاب، رعاية الطلبة، youth welfare, youth care, student welfare, student life > نشاط
نشاط، أنشطة، أنشطة طلابية، نشاط طلابي، student activities, activity, activite > رعاية الشباب
أسر، أسرة، أسر طلابية، جمعيات، جمعية، family, society, association, student clubs > نادي، نشاط
نادي، أندية، نوادي، club
اتحاد، union
اتحاد الطلاب، اتحاد الطلبة، مجلس الطلبة، مجلس الطلاب، مجلس طلابي، student union, student council,
  student government, su, bde
جوالة، كشافة، عشيرة الجوالة، scout, rover, scouting
حسابات، محاسبة، محاسب، مالية، مالي، شؤون مالية، accounts, accounting, accountant, finance, financial,
  comptabilite > خزينة
خزينة، خزنة، أمين الصندوق، كاشير، تحصيل، cashier, treasury, treasurer, bursar, caisse, tresorerie > حسابات
صندوق، fund > خزينة
تكافل، تكافل اجتماعي، إعانة، مساعدات مالية، مساعدة مالية، دعم مالي، hardship, financial aid, solidarity,
  social aid > منح
منح، منحة، بعثات، ابتعاث، scholarship, grant, bourse > تكافل، علاقات ثقافية
امتحان، امتحانات، كنترول، لجنة الامتحانات، exam, examination, examen
اختبار، فحص، فحوصات، test, testing, essai
دراسات عليا، postgraduate, postgrad, post graduate, graduate studies, grad school, graduate school,
  higher studies, etudes superieures, post graduation
ماجستير، ماستر، master, msc > دراسات عليا
دكتوراه، phd, doctoral, doctorate, doctorat > دراسات عليا
خريجين، خريجون، خريج، متخرجين، alumni, graduate, laureats
تخرج، graduation, grad, capstone, senior, final year, fin d'etudes, pfe
رسائل، رسالة، أطروحة، أطاريح، رسائل علمية، رسائل جامعية، thesis, theses, dissertation, memoire
مناقشة، defence, defense, viva, discussion, soutenance
تحكيم، جوري، jury, crit, critique
عميد، عميدة، عمادة، dean, deanery, deanship, doyen, decanat
وكيل، وكيلة، وكلاء، وكالة، وكيل الكلية، نائب العميد، مساعد العميد، معاون العميد، نيابة العمادة،
  vice dean, deputy dean,
  associate dean, assistant dean, vice doyen
نائب، معاون، vice, deputy, adjoint
رئيس، رئيسة، رؤساء، رئاسة، head, chair, chairman, chairperson, hod, chef, president > مدير
مدير، مديرة، مدراء، مسؤول، director, manager, directeur, responsable > رئيس
مشرف، مشرفة، إشراف، supervisor, superviseur, surveillant
أمين، أمينة، أمناء، قيم، keeper, custodian, attendant, supervisor
أمين الكلية، أمانة الكلية، أمانة عامة، أمين عام، مدير الكلية، faculty secretary, secretary general, secretaire general
أمين المكتبة، مدير المكتبة، librarian, bibliothecaire
سكرتارية، سكرتير، سكرتيرة، سكرتاريا، ديوان، أمانة سر، secretary, secretariat, secretaire
قسم، أقسام، department, dept, departement
إدارة، إداري، administration, admin, administrative, management, gestion
مجلس، مجالس، council, board, boardroom, conseil > اجتماع
هيئة التدريس، هيئة تدريسية، أساتذة، أستاذ، دكاترة، دكتور، مدرسين، مدرس، محاضرين، staff, professor, prof,
  lecturer, teacher, instructor, faculty members, enseignant, professeur
معيد، معيدة، معيدي، معيدين، معيدون، هيئة معاونة، مساعدي التدريس، مساعد تدريس، teaching assistant, ta, tas,
  demonstrator, assistant
فني، فنيي، فنيين، تقني، تقنيين، technical, technician, tech, technique, technicien > أمين
مهندس، مهندسي، مهندسين، engineer, ingenieur
أمن، حرس، حراسة، حارس، سكيورتي، أمن وسلامة، security, guard, campus police, securite, gardien
سلامة، أمان، سلامة مهنية، أمن صناعي، صحة وسلامة، safety, occupational safety, health and safety, hse
استعلامات، استقبال، ريسبشن، استفسارات، إرشادات، reception, information desk, info, enquiries, inquiries,
  front desk, accueil, renseignements
دعم فني، دعم تقني، تقنية المعلومات، تكنولوجيا المعلومات، اي تي، it support, it unit, it office,
  it department, it services, tech support, technical support, information technology, help desk,
  helpdesk, ict, service informatique
دعم، مساندة، support, soutien
مفقودات، معثورات، lost and found, lost property, objets trouves, objets perdus > أمن
إرشاد، مرشد، مرشدة، توجيه، advising, adviser, advisor, advice, guidance, orientation
أكاديمي، academic, academique
نفسي، إرشاد نفسي، دعم نفسي، صحة نفسية، أخصائي نفسي، دكتور نفسي، طبيب نفسي، counselling, counseling, counsellor,
  counselor, psychologist, psychological, therapist, therapy, psychiatrist, mental health, wellbeing,
  psychologue
ذوي الإعاقة، ذوي الهمم، أصحاب الهمم، ذوي الاحتياجات، ذوي الاحتياجات الخاصة، احتياجات خاصة، إعاقة،
  معاقين، معوقين، disability, disabled, special needs, accessibility, handicap, disability services,
  disability office, accessibility services, خدمات ذوي الإعاقة
تدريب، تربص، دورات تدريبية، دورة تدريبية، كورسات، training, internship, stage, formation
توظيف، تشغيل الخريجين، وظائف، وظيفة، مهني، career, employment, job, recruitment, emploi
كارنيه، كرنيه، كارنيهات، كرنيهات، كارت، كارت الجامعة، بطاقة، بطاقة جامعية، بطاقة الطالب، هوية، هوية جامعية، id, student id, id card,
  student card, card, badge, carte etudiant > شؤون الطلاب
موارد بشرية، شؤون الموظفين، شؤون العاملين، شؤون الأفراد، موظفين، منسوبين، مستخدمين، اتش ار، human resources, hr, personnel,
  ressources humaines, rh
استحقاقات، رواتب، مرتبات، أجور، payroll, salary, entitlements, benefits, paie > حسابات
معاشات، معاش، تقاعد، pension, retirement, retraite
مشتريات، توريدات، لوازم، عطاءات، purchasing, procurement, purchase, achats
أرشيف، محفوظات، سجلات، archive, records
قانوني، قانون، حقوق، محامي، legal, law, lawyer, juridique, droit
علاقات، relations
علاقات عامة، public relations, pr
علاقات ثقافية، علاقات دولية، cultural relations, international relations, cultural affairs
ثقافي، ثقافة، cultural, culture, culturel
جودة، نوعية، quality, qualite
ضمان الجودة، اعتماد، اعتماد أكاديمي، توكيد الجودة، quality assurance, accreditation, qa
قياس وتقويم، تقويم، تقييم، assessment, evaluation
استراتيجي، strategic, strategy
أزمات، أزمة، كوارث، طوارئ، crisis, crises, disaster, emergency, crise
استشارات، استشاري، consultancy, consulting, consultation
مجلة، journal, magazine, revue
نشر، publishing, publication
صيانة، تصليح، maintenance, estates, repair, entretien
جداول، جدول، جداول دراسية، جدول المحاضرات، استعمال الزمن، timetable, timetabling, schedule, scheduling,
  time table, class schedule, emploi du temps
تحويلات، تحويل، معادلات، transfer, transfert > شؤون الطلاب
تربية عسكرية، تجنيد، عسكري، علوم عسكرية، خدمة العلم، جيش، military, military education, army, rotc,
  military service, conscription, militaire
تعليم، تعليمي، تربية، education, educational, teaching, enseignement, pedagogie
خدمة المجتمع، مجتمع، community service, community
برامج، برنامج، programme, program
ساعات معتمدة، كريدت، كريديت، برامج خاصة، credit hours, credit, special programs
خاص، خاصة، special, private
عام، عامة، public, general
بريد، بوسطة، بوستة، post, mail, postal, poste
مواصلات، اشتراكات، اشتراك، أبونيه، اشتراك مترو، اشتراك قطار، اشتراك أتوبيس، اشتراك باص، بطاقة النقل،
  travel pass, bus pass, metro pass, pass, subscription, abonnement
فرقة، سنة، year, annee
إعدادي، تحضيري، فرقة إعدادية، سنة إعدادية، سنة تحضيرية، preparatory, prep, prep year, preparatory year,
  freshman, foundation year, preparatoire
لغة، لغات، language, langue
إنجليزي، انكليزي، english, anglais > لغة
عربي، arabic, arab, arabe
ابتكار، إبداع، innovation
ريادة الأعمال، ريادة، حاضنة أعمال، entrepreneurship, entrepreneur, enterprise, startup, incubator
كافتيريا، كافيتريا، كافتريا، كافيتيريا، كفتيريا، كفتريا، cafeteria, caf
مطعم، مطاعم، restaurant, resto, dining, dining hall, refectoire
بوفيه، buffet, snack bar, buvette
كشك، أكشاك، kiosk
مكتبة، library, lib, bibliotheque, biblio
عيادة، مستوصف، طبابة، مصحة، مركز صحي، مركز طبي، وحدة صحية، وحدة طبية، طبيب، health centre, health center,
  medical centre, medical center, clinic, infirmary, infirmerie, clinique
إسعاف، إسعافات أولية، first aid, premiers secours
صيدلية، فارماسي، أجزخانة، فرمسيان، pharmacy, drugstore, chemist, pharmacie
مسجد، مساجد، جامع، mosque, masjid, mosquee
وضوء، ميضأة، ميضة، متوضأ، موضأ، مواضئ، ablution, wudu, wudhu, wudoo
قاعة، صالة، hall, salle
مدرج، مدرجات، أمفي، انفي، ليكتشر هول، auditorium, amphitheatre, amphitheater, amphi, lecture hall, lecture theatre, lh
ورشة، ورش، مشغل، مشاغل، ورك شوب، workshop, work shop, shop, atelier
مرسم، مراسم، استوديو، ستوديو، أتيليه، studio, atelier > صالة رسم
صالة رسم، قاعة رسم، drawing hall, drawing room, drafting room, salle de dessin > مرسم
اجتماع، اجتماعات، meeting, reunion > مجلس، مؤتمر
مؤتمر، مؤتمرات، conference, congres
ندوة، سيمنار، سمينار، سيمينار، حلقة بحث، seminar, seminaire
مسرح، theatre, theater
احتفالات، حفلات، مناسبات، ceremony, events > مسرح، مؤتمر
معرض، معارض، جاليري، gallery, exhibition, showcase, expo, exposition
مذاكرة، دراسة، استذكار، مراجعة، study, studying, etude > مطالعة، مكتبة
مطالعة، اطلاع، قراءة، reading, salle de lecture > مذاكرة، مكتبة
هادئ، هادئة، هادي، هدوء، صامت، quiet, silent
جماعي، جروب، مجموعات، group, groupe
استعارة، إعارة، loan, borrowing, lending, circulation, pret
دوريات، periodicals, journals, serials
مراجع، مرجع، reference
كتب، كتاب، book, livre > مكتبة، استعارة، بيع الكتب
نادر، نادرة، rare
مخطوطات، manuscripts > نادر
خرائط، خريطة، خارطة، map, carte, cartography
أطالس، أطلس، atlas, atlases
فهرسة، فهرس، cataloguing, cataloging, catalogue, catalog, indexing
تزويد، acquisitions
تجليد، تغليف، binding, bookbinding, bindery, reliure
أمانات، لوكر، لوكرز، خزائن، دواليب، locker, cloakroom, left luggage, casier, consigne
بيع الكتب، منفذ بيع الكتب، متجر الكتب، bookshop, bookstore, book shop, book store, librairie
قرطاسية، أدوات مكتبية، أدوات هندسية، وراقة، stationery, stationary, drawing supplies, papeterie > بيع الكتب
أدوات، عدد، عدة، معدات، tool, supplies, outils
استراحة، لاونج، lounge, common room, break room, rest area, foyer
قاعة الأساتذة، غرفة الأساتذة، غرفة المدرسين، استراحة الأساتذة، استراحة الدكاترة، استراحة هيئة التدريس،
  استراحة أعضاء هيئة التدريس، staff room, staff lounge, faculty lounge, teachers lounge,
  salle des professeurs > استراحة
كبار الزوار، ضيافة، ضيوف، تشريفات، vip, guest
زوار، زائر، زائرين، ضيوف، visitor, guest, visiteur
مخزن، مخازن، مستودع، store, storage, storeroom, warehouse, depot, magasin
قطع الغيار، قطع تبديل، spare parts, spares, pieces de rechange
خوادم، خادم، مخدمات، سيرفر، سيرفرات، مركز البيانات، server, data centre, data center, serveur
موسيقى، مزيكا، music, musique
حمام سباحة، مسبح، بيسين، سباحة، بركة سباحة، pool, swimming pool, swimming, piscine
ملعب، ملاعب، ستاد، استاد، pitch, playground, sports field, field, court, stadium, terrain, stade,
  football ground, sports ground
كرة القدم، كورة، كرة، football, soccer, foot > ملعب
جيم، لياقة، لياقة بدنية، صالة حديد، صالة أثقال، كمال أجسام، gym, fitness, gymnasium, weights, musculation
رياضي، رياضة، sport, athletics, sportif
صالة رياضية، صالة ألعاب، مجمع رياضي، نادي رياضي، صالة مغطاة، sports hall, sports centre, sports center,
  sports complex, salle de sport > لياقة
تنس الطاولة، كرة الطاولة، بينج بونج، بنج بونج، table tennis, ping pong
تبديل الملابس، تغيير الملابس، غرفة الملابس، غيار الملابس، خلع الملابس، مشالح، changing room, changing,
  locker room, dressing room, vestiaire
ساحة، فناء، حوش، باحة، ميدان، courtyard, square, plaza, yard, quad, cour
نافورة، فسقية، fountain, fontaine
حديقة، حدائق، جنينة، garden, jardin
مركز، سنتر، centre, center
مبنى، بناية، building, batiment, mabna
رئيسي، رئيسية، مركزي، أمامي، عمومي، main, central, front, principal, principale, centrale
كبير، كبيرة، كبرى، large, big, great, grand > رئيسي
صغير، صغيرة، small
جديد، جديدة، new
قديم، قديمة، old
شمالي، شمال، بحري، north, northern, nord
جنوبي، جنوب، قبلي، south, southern, sud
شرقي، شرق، east, eastern
غربي، غرب، west, western, ouest
`;
