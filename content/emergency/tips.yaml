- title: 112 answers in English
  body: The Kaiserslautern dispatch center takes calls in English at any hour. On base, give the installation and the building number.
  sourceIds: [ils, ka-112]

- title: Your phone needs an active SIM
  body: In Germany a phone without a working SIM card can’t call 112. It needs no credit. If yours isn’t set up yet, borrow one.
  sourceIds: [mainz, adhoc]

- title: If a toll-free number fails
  body: A US phone plan may not reach German 0800 numbers, and a German plan may charge for US toll-free numbers. Ask your carrier.
  sourceIds: [general-guidance]

- title: Toothache on a weekend
  body: Dentists take turns covering weekends and holidays. [Look up the dentist on duty](https://www.kzvrlp.de/notdienst) for your town. The number at the top of that page serves another region.
  sourceIds: [kzv]

- title: A sick pet after hours
  body: The military vet on Pulaski doesn’t treat emergencies. Ask it for its list of German vets before you need one.
  sourceIds: [mos-pets]
