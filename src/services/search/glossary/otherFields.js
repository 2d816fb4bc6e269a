/**
 * Other faculties, and what else a campus or its town may have. Knowing a word also keeps it from
 * being taken for a slip: on a campus with no cinema, سينما finds nothing.
 */
export const OTHER_FIELDS = `
أحياء، بيولوجيا، بيولوجي، حيوي، biology, biological, bio, biologie
أحياء دقيقة، ميكروبيولوجي، ميكروبيولوجيا، جراثيم، microbiology, microbiologie
كيمياء حيوية، biochemistry, biochem, biochimie
تقنية حيوية، تكنولوجيا حيوية، biotechnology, biotech
عضوي، organic, organique
وراثة، جينات، genetics, genetique
نبات، نباتات، botany, botanique
حيوان، حيوانات، zoology, animal, zoologie
حشرات، entomology
بحار، بحري، marine, naval
فلك، فضاء، astronomy, astronomie
مرصد، observatory, planetarium
طب، medicine, medecine
تشريح، anatomy, dissection, anatomie
مشرحة، morgue, mortuary
فسيولوجيا، وظائف الأعضاء، physiology, physiologie
أنسجة، histology, histologie
أمراض، باثولوجي، pathology, pathologie
طفيليات، parasitology
سموم، toxicology
مناعة، immunology
دم، blood, haematology, hematology
جراحة، surgery, surgical, chirurgie
باطنة، باطنية، internal medicine
أطفال، طفل، رضيع، children, child, kids, baby, toddler, paediatrics, pediatrics
عيون، رمد، نظارات، نضارة، ophthalmology, eye, optician
أشعة، radiology, x ray, xray, radiologie
أسنان، طب الأسنان، طبيب أسنان، دكتور أسنان، عيادة أسنان، dental, dentist, dentistry, teeth, dentiste
صيدلة، صيدلانيات، pharmaceutics, pharmaceutical
أدوية، عقاقير، pharmacology, pharmacognosy, drug > صيدلية
تمريض، nursing > عيادة
علاج طبيعي، physiotherapy, physical therapy
تغذية، أغذية، nutrition, food science
بيطري، بيطرة، veterinary, vet, veterinaire
مستشفى، مستشفيات، مشفى، سبيطار، hospital, hopital
زراعة، زراعي، agriculture, agricultural, agronomie
مزرعة، farm, ferme
صوبة، مشتل، بيت زجاجي، greenhouse
تجارة، commerce, trade
أعمال، business
اقتصاد، economics, economy, economie
تسويق، marketing
سياسة، سياسي، politics, political
محكمة، moot court, courtroom, tribunal
آداب، أدب، literature, humanities, lettres
فنون، فن، art, fine arts, beaux arts
نحت، sculpture
خزف، فخار، سيراميك، ceramics, pottery
خياطة، تطريز، خياط، ترزي، sewing, tailor, embroidery, couture
فلسفة، philosophy, philosophie
علم النفس، psychology, psychologie
اجتماعي، social, sociology
آثار، archaeology, archeologie
سياحة، tourism, tourisme
إعلام، صحافة، media, journalism, press
إذاعة، تلفزيون، broadcasting, tv, television
تصوير فوتوغرافي، استوديو تصوير، photography, photo studio
ترجمة، translation, traduction
فرنسي، french, francais
ألماني، german, allemand
شريعة، فقه، sharia
قرآن، تحفيظ، quran
كنيسة، church, chapel, eglise
متحف، museum, musee
سينما، cinema, movie
سكن، سكن جامعي، مدينة جامعية، حي جامعي، إقامة جامعية، مبيت، مساكن، بيت الطلبة، بيت الطالبات،
  dorm, dormitory, residence, hostel,
  accommodation, student housing, cite universitaire, internat
فندق، أوتيل، دار الضيافة، hotel, guest house, guesthouse
حضانة، روضة، nursery, daycare, day care, childcare, kindergarten, creche
مدرسة، مدارس، school, ecole
معهد، معاهد، institute, institut
مغسلة، غسيل، مصبغة، مكوجي، دراي كلين، laundry, laundromat, launderette, dry cleaning, laverie, pressing
حلاق، حلاقة، كوافير، صالون، barber, barbershop, hairdresser, haircut, salon, coiffeur
بنك، مصرف، bank, banque > صراف
سوبرماركت، سوبر ماركت، بقالة، ماركت، دكان، حانوت، supermarket, grocery, market, minimarket, epicerie
محل، متجر، shop, store, boutique
مول، سوق، mall, shopping
مخبز، فرن، حلواني، bakery, boulangerie
جزار، جزارة، ملحمة، butcher
بيتزا، pizza, pizzeria
بار، خمارة، bar, pub, nightclub, casino
مطبخ، kitchen, kitchenette, pantry, cuisine
ملابس، هدوم، أحذية، clothes, clothing, shoes
ورد، زهور، flowers, florist
مصعد، مصاعد، أسانسير، اصنصير، ليفت، lift, elevator, ascenseur
سلم، سلالم، درج، stairs, staircase, stairway, escalator, escalier
نوم، غرفة نوم، sleep, bedroom
سطح، roof, rooftop
دش، أدشاش، استحمام، shower, douche
ساونا، جاكوزي، مساج، sauna, spa, jacuzzi, massage
تدخين، مدخنين، smoking, fumeur
بولينج، بولينغ، bowling
بلياردو، billiards, snooker, pool table
ملعب تنس، ملعب التنس الأرضي، tennis court
كرة السلة، سلة، باسكت، باسكت بول، ملعب السلة، ملعب كرة السلة، basketball, basket, basketball court
كرة طائرة، طائرة، فولي، فولي بول، ملعب الطائرة، ملعب كرة الطائرة، volleyball, volley, volleyball court
كرة اليد، هاند بول، ملعب كرة اليد، handball, handball court
اسكواش، سكواش، ملعب اسكواش، squash, squash court
بادل، padel
جولف، golf
تزلج، skating, ice rink
ملاكمة، كاراتيه، جودو، boxing, karate, judo
خيل، فروسية، إسطبل، horse, stable
مضمار، تراك، track
ألعاب، بلايستيشن، ملاهي، games, gaming, arcade, playstation
شطرنج، chess
دراجات، دراجة، عجل، bike, bicycle, cycle, velo
مترو، قطار، ترام، metro, subway, train, tram, gare
تاكسي، تكسي، أوبر، ميكروباص، taxi, uber, cab
بنزين، بنزينة، وقود، محطة بنزين، محطة وقود، petrol, fuel, gas station, petrol station
غسيل سيارات، مغسلة سيارات، car wash
شرطة، بوليس، مخفر، police
مطافئ، إطفاء، دفاع مدني، fire station, pompiers
سفارة، قنصلية، جوازات، embassy, consulate, passport
سجن، prison, jail
مقبرة، مقابر، cemetery
شاطئ، بحر، beach, plage
حديقة حيوان، zoo, aquarium
مصنع، factory, usine
مفاعل، reactor
رئيس الجامعة، رئاسة الجامعة، مدير الجامعة، university president, rector, rectorate, chancellor, recteur, rectorat
بلدية، وزارة، وزير، municipality, town hall, ministry, minister, mairie
سجل مدني، أحوال مدنية، شهر عقاري، كاتب عدل، civil registry, notary, notaire
ضرائب، جمارك، tax, customs, impots, douane
مطار، ميناء، airport, harbour, aeroport
خضري، خضار، فكهاني، فاكهة، greengrocer, vegetables, fruit
سمك، سماك، fish, seafood
عطار، عطور، مكياج، تجميل، perfume, cosmetics, makeup, beauty
ذهب، صائغ، مجوهرات، ساعاتي، jeweller, jewellery, jewelry, watchmaker
هدايا، تذكارات، gift, souvenir
سجائر، سجاير، دخان، شيشة، أرجيلة، معسل، cigarette, tobacco, vape, shisha, hookah
شريحة، رصيد، كارت شحن، sim, sim card, airtime, phone credit
صيانة موبايل، تصليح موبايل، تصليح جوال، phone repair, mobile repair
بنشر، كاوتش، إطارات، tyre, tire, puncture
شاحن سيارات، شحن سيارات، electric car, ev charger, ev charging
تأجير سيارات، car rental, car hire
إسكافي، جزماتي، cobbler, shoe repair
صرافة، تحويل عملة، currency exchange, bureau de change
وكالة سفر، مكتب سفريات، حجز طيران، travel agency, travel agent
ماكدونالدز، ماك، كنتاكي، ستاربكس، هارديز، كارفور، mcdonalds, kfc, starbucks, costa, carrefour
ولادة، توليد، maternity, obstetrics
جلدية، dermatology
عظام، orthopaedics, orthopedics
أنف وأذن، audiology
أورام، oncology
تخدير، anaesthesia, anesthesia
لسانيات، linguistics, phonetics
شاليه، منتجع، مصيف، مخيم، chalet, resort, camping
أفراح، قاعة أفراح، wedding
رقص، يوجا، dance, ballet, yoga, pilates
تسلق، رماية، مبارزة، مصارعة، climbing, archery, shooting, fencing, wrestling
كريكيت، هوكي، رجبي، بيسبول، ريشة، cricket, hockey, rugby, baseball, badminton
سكيت، skate, skate park, skateboard
`;
