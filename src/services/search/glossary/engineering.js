/** What an engineering faculty teaches, written as the topics of campusLife.js are. */
export const ENGINEERING = `
هندسة، هندسي، engineering, eng, genie, ingenierie
علم، علوم، علمي، science, scientific, scientifique
بحث، بحوث، أبحاث، research, recherche
مشروع، مشروعات، مشاريع، project, projet
نظرية، نظري، theory, theories, theoretical, theorie
تطبيقي، تطبيقات، applied, applications
تحليل، تحاليل، تحليلي، analysis, analytical, analyse
تصميم، تصميمات، تصاميم، ديزاين، design, conception
نظم، أنظمة، نظام، منظومات، system, systeme
تكنولوجيا، تكنولوجي، تقنية، تقانة، technology, tech, technologie
قياس، قياسات، أجهزة قياس، measurement, measuring, instrumentation, mesure
أجهزة، جهاز، device, equipment, instrument, apparatus, appareil
معالجة، processing, treatment, curing, traitement
تحضير، إعداد، preparation, prep
عينات، عينة، sample, specimen, echantillon
تخطيط، planning, planification
محاكاة، نمذجة، simulation, modelling, modeling
رياضيات، رياضة، ماث، math, mathematics, mathematical, calculus, algebra, mathematique
إحصاء، statistics, statistique
فيزياء، فيزيا، فيزيائي، فيزيقا، طبيعة، physics, phys, physique
كيمياء، كيميائي، كيميا، كيماوي، chemistry, chemical, chem, chimie, chimique
كهرباء، كهربا، كهربائي، كهربي، electrical, electric, electricity, ee, electrique, electricite,
  electrotechnique
إلكترونيات، إلكتروني، إلكترون، إلكترونكس، electronics, electronique
دوائر، دائرة، دواير، دارات، دارة، سيركت، سيركتس، circuit
متكامل، متكاملة، integrated, integre
دوائر متكاملة، دارات متكاملة، integrated circuits, ic, vlsi, microelectronics
أشباه الموصلات، أنصاف النواقل، semiconductor
آلات، آلة، ماكينات، ماكينة، مكائن، مكن، ماشين، machine, machinery
نظرية الماكينات، نظرية الآلات، آليات، theory of machines, machine theory, mechanism
قوى، قدرة، استطاعة، باور، power, puissance
محطات، محطة، plant, station
طاقة، energy, energie, energetique
متجدد، متجددة، بديلة، renewable, alternative, green energy, clean energy, renouvelable
شمسي، طاقة شمسية، خلايا شمسية، ألواح شمسية، كهروضوئي، solar, solar energy, solar power, solar cells,
  solar panels, photovoltaic, pv, solaire
رياح، wind, eolien
ترشيد، كفاءة، efficiency, conservation, saving
جهد، توتر، فولتية، فولت، فولتج، voltage, volt, tension
جهد عالي، ضغط عالي، توتر عالي، فولتية عالية، high voltage, high tension, hv, haute tension
عالي، هاي، high, haut, haute
وقاية، حماية، protection, relay
تركيبات، تمديدات، توصيلات، installation, wiring
جر، traction
ذكي، smart, intelligent
شبكة، نتورك، network, networking, grid, reseau, reseaux
اتصالات، اتصال، communications, comms, comm, telecom, telecommunications
لاسلكي، wireless, radio, sans fil > اتصالات
هوائيات، هوائي، أنتينا، antenna, antennae, aerial, antenne
موجات، موجة، أمواج، wave, onde
موجات دقيقة، ميكروويف، مايكروويف، أمواج ميكروية، أمواج مكروية، microwave, rf, micro ondes, hyperfrequence
ألياف، فايبر، fibre, fiber
ضوئي، بصريات، بصري، ضوء، optics, optical, photonics, light, optique
ليزر، laser
صوتيات، صوت، acoustics, acoustical, sound, audio, acoustique
مجالات، حقول، field, champs
كهرومغناطيسي، كهرطيسي، مجالات كهرومغناطيسية، electromagnetics, electromagnetism, em, emf
إشارة، سيجنال، signal, signaux
معالجة الإشارات، signal processing, dsp, traitement du signal
أقمار صناعية، أقمار اصطناعية، أقمار، قمر صناعي، ساتلايت، سواتل، satellite
رادار، radar
تحكم، تحكم آلي، كنترول، سيطرة، أتمتة، control, automatic control, automation, automatique, commande,
  asservissement, plc
حاسب، حاسبات، حاسب آلي، حاسوب، حواسيب، كمبيوتر، كمبيوترات، كومبيوتر، إعلام آلي، معلوماتية، إعلاميات،
  علوم الحاسب، علوم الحاسوب، computer science,
  computer, computing, comp, pc, cs, informatique, ordinateur
برمجة، برمجيات، سوفتوير، programming, software, coding, logiciel, programmation
عتاد، هاردوير، hardware
بنية، معمارية الحاسب، organization, organisation
منطقي، منطق، تصميم منطقي، تصميم رقمي، دوائر منطقية، دارات منطقية، logic, logical, logic design,
  digital design, digital logic, logic circuits, logique
رقمي، ديجيتال، digital, numerique
مدمج، مدمجة، مضمنة، مطمورة، نظم مدمجة، أنظمة مدمجة، embedded, embedded systems, embarque
معالجات، معالج، معالجات دقيقة، معالجات صغرية، معالجات مصغرة، متحكمات، متحكمات دقيقة، microprocessor,
  processor, microcontroller, micro processor, microprocesseur
دقيق، دقيقة، micro, precision
بيانات، معطيات، data, donnees
قواعد البيانات، قاعدة بيانات، قواعد المعطيات، داتابيز، داتا بيز، database, data base, db, base de donnees
معلومات، information
أمن المعلومات، أمن سيبراني، سيبراني، أمن الشبكات، information security, cybersecurity, cyber security,
  cyber, infosec, network security, securite informatique
نظم التشغيل، أنظمة التشغيل، operating systems, os, systemes d'exploitation
خوارزميات، algorithm, algo, algorithmique
ذكاء، intelligence
اصطناعي، صناعي، artificial, artificielle
ذكاء اصطناعي، ذكاء صناعي، ذكاء صنعي، تعلم الآلة، تعلم آلي، ايه اي، اي اي، artificial intelligence, ai,
  machine learning, deep learning, ml, ia
واقع افتراضي، افتراضي، في ار، virtual reality, virtual, vr, realite virtuelle
وسائط متعددة، ملتيميديا، multimedia
إنترنت الأشياء، internet of things, iot
نانو، نانو تكنولوجي، تقنية النانو، nano, nanotechnology, nanotech
طبي، medical, medicale
هندسة طبية، طبية حيوية، هندسة طبية حيوية، biomedical, biomed, bioengineering, medical engineering
ميكانيكا، ميكانيك، ميكانيكي، mechanics, mechanical, mech, mecanique
ميكاترونيات، ميكاترونكس، ميكاترونيك، mechatronics, mecatronique
روبوت، روبوتات، روبوتكس، إنسان آلي، robot, robotics, robotique
موائع، سوائل، فلويد، ميكانيكا الموائع، fluid, fluid mechanics, fluid dynamics, fluide, mdf > هيدروليكا
هيدروليكا، هيدروليك، هيدروليكي، hydraulics, hydraulique > موائع
ديناميكا، ديناميك، dynamics, dynamique
ديناميكا حرارية، ثيرمو، ترمو، ثرموديناميك، ترموديناميك، thermodynamics, thermo, thermodynamique
حرارة، حراري، heat, thermal, thermique, chaleur
انتقال، نقل، transfer, transmission, transfert
احتراق، احتراق داخلي، combustion, internal combustion
محركات، محرك، مواتير، موتور، engine, motor, moteur
سيارات، سيارة، عربيات، مركبات، car, automotive, automobile, vehicle, auto, voiture
مضخات، طلمبات، pump, pompe
توربينات، توربين، توربيني، عنفات، turbine, turbo, turbomachinery
غلايات، مراجل، مرجل، boiler, steam, chaudiere
تبريد، refrigeration, cooling, froid
تكييف، تكييف الهواء، مكيفات، اتش فاك، air conditioning, air condition, air conditioner,
  ac, hvac, climatisation
اهتزازات، vibration
طيران، ديناميكا الطيران، ديناميكا هوائية، aerodynamics, aeronautics, aviation, aerospace, aero, flight
نفق هوائي، نفق الرياح، wind tunnel, soufflerie
إنتاج، production
تصنيع، manufacturing, fabrication
صناعي، صناعة، industrial, industry, industriel
مترولوجيا، قياسات دقيقة، معايرة، metrology, calibration, metrologie
فلزات، ميتالورجي، تعدين، metallurgy, metallurgie > معادن
معادن، معدن، معدني، فولاذ، فولاذي، حديد، ستيل، metal, metallic, steel, metallique, acier > فلزات
تشكيل، forming, formage
تشغيل، machining, operating, usinage
إجهادات، stress, contrainte
عمليات، operations
ضبط الجودة، مراقبة الجودة، quality control, qc
مواد، مادة، materials, materiaux
خواص، خصائص، property, propriete
مقاومة المواد، خواص المواد، اختبار المواد، strength of materials, material testing, rdm,
  resistance des materiaux
مركب، مركبة، composite
تحلية، desalination, dessalement
طباعة مجسمة، طباعة ثلاثية الأبعاد، طباعة ثلاثية، طابعة ثلاثية الأبعاد، ثلاثية الأبعاد، ثري دي، 3d,
  3d printing, 3d printer, 3d print, additive manufacturing, impression 3d
تصنيع رقمي، فاب لاب، digital fabrication, fab lab, fablab, makerspace, maker space, laser cutter
سي ان سي، تحكم رقمي، cnc
خراطة، مخرطة، مخارط، turning, lathe, tournage
لحام، welding, weld, welder, soudure, soudage
سباكة، مسبك، سكب، foundry, casting, fonderie
نجارة، منجرة، نجار، خشب، أخشاب، carpentry, carpenter, woodwork, woodworking, wood, woodshop, menuiserie
حدادة، حداد، blacksmith, blacksmithing, forging, forge, smithy, smithing
برادة، تسوية المعادن، fitting, filing, benchwork, ajustage
تفريز، فريزة، milling, fraisage
صاج، سمكرة، sheet metal
مدني، civil
إنشاءات، إنشائي، منشآت، منشأة، structures, structural
إنشاء، تشييد، بناء، construction
خرسانة، خرساني، بيتون، باطون، كونكريت، خرسانة مسلحة، بيتون مسلح، concrete, reinforced concrete, rc, beton,
  beton arme
أسمنت، cement, ciment > خرسانة
تربة، ميكانيكا التربة، جيوتقنية، جيوتكنيك، soil, soil mechanics, geotechnical, geotech, geotechnique, sol
أساسات، foundation, fondation
جيولوجيا، جيولوجي، geology, geological, geologie
صخور، rock, roche
مساحة، طبوغرافيا، surveying, survey, topography, geomatics, topographie, topo
جيوديسيا، geodesy, geodesie
استشعار، استشعار عن بعد، sensing, remote sensing, teledetection
نظم المعلومات الجغرافية، جي اي اس، gis, geographic information systems, sig
جغرافي، جغرافيا، geography, geographic, geographical
طرق، طرقات، طريق، highway, road, route
أسفلت، زفت، رصف، asphalt, pavement, bitumen, bitume
مطارات، مطار، airport, aeroport
نقل، مواصلات، transport, transportation
مرور، traffic, trafic
سكك حديدية، سكة حديد، سكك، قطارات، railway, railroad, rail, chemin de fer
كباري، كوبري، جسور، جسر، قناطر، bridge, pont
أنفاق، نفق، tunnel, tunnelling, tunneling
زلازل، زلزال، زلزالي، earthquake, seismic, seismology, seisme, sismique
ترميم، إصلاح، repair, restoration, rehabilitation
تدعيم، strengthening, retrofitting
أشغال، أشغال عامة، public works, travaux publics
ري، irrigation > هيدروليكا
صرف، drainage
صحي، صرف صحي، sanitary, sanitation, sewage, wastewater, assainissement
مياه، ماء، مائي، water, eau, eaux > هيدروليكا
جوفي، مياه جوفية، groundwater, ground water
هيدرولوجيا، hydrology, hydrologie
سدود، سد، dam, barrage
موانئ، ميناء، مرافئ، port, harbour, harbor
سواحل، شواطئ، coast, coastal
بيئة، بيئي، انفيرومنت، انفيرومنتال، environment, environmental, environnement
بترول، نفط، petroleum, oil, petrole
مناجم، mining, mine
غزل، نسيج، textile, spinning, weaving
نووي، ذري، nuclear, atomic, nucleaire
عمارة، معماري، architecture, architectural, architect, arch, archi
رسم، رسومات، drawing, drafting, dessin
لوحات، لوحة، مخططات، drawings, poster
بلوتر، طباعة اللوحات، plotter, plotting, plot, traceur
رسم حر، freehand, free hand, sketching, sketch
ظل، ظلال، shade, shadow, sciagraphy, ombre
منظور، perspective
تنفيذي، تصميمات تنفيذية، رسومات تنفيذية، وركنج، working, working drawings, execution, executive,
  shop drawings
مجسمات، مجسم، ماكيت، ماكيتات، نماذج، model, model making, maquette
كاد، أوتوكاد، تصميم بالحاسب، cad, autocad, computer aided design, cao, dao
عمراني، حضري، مدن، urban, town, city, urbanisme, urbain
تنسيق المواقع، لاندسكيب، landscape, landscaping, paysage
داخلي، ديكور، interior, internal, decor, interieur
إسكان، housing, habitat
تراث، heritage, patrimoine
حفاظ، conservation, preservation
تاريخ، history, historical, histoire
إسلامي، islamic, islamique
إضاءة، إنارة، lighting, eclairage
`;
