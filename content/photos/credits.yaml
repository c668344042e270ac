# Each photograph is cropped square. Where a subject is too wide, its background is extended.
n_bat:
  {
    author: "Andrew Mercer",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Grey_headed_flying_fox_-_AndrewMercer_IMG41848.jpg",
  }
n_bee:
  {
    author: "aussiegall",
    license: CC-BY-2.0,
    source: "https://commons.wikimedia.org/wiki/File:Pollinationn.jpg",
  }
n_bird:
  {
    author: "Frank-2.0",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Eisvogel_kingfisher.jpg",
  }
n_buffalo:
  {
    author: "Kurt Kaiser",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:American_Bison_9.jpg",
  }
n_butterfly:
  {
    author: "© 2014 Jee & Rani Nature Photography",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Parantica_aglea_at_Nayikayam_Thattu.jpg",
  }
n_camel:
  {
    author: "Alexandr frolov",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Camelus_bactrianus_in_western_Mongolia_02.jpg",
  }
n_castle:
  {
    author: "cameralends",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Neuschwanstein_Castle_(532850).jpg",
  }
n_cat:
  {
    author: "Loliloli",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Spielendes_K%C3%A4tzchen.JPG",
  }
n_caterpillar:
  {
    author: "Ivar Leidus",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Papilio_machaon_-_Daucus_carota_-_Keila.jpg",
  }
n_cheetah:
  {
    author: "Charles J. Sharp",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Cheetah_(Acinonyx_jubatus)_female_2.jpg",
  }
n_cow:
  {
    author: "Dohduhdah",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Cow-IMG_2050.JPG",
  }
n_crab:
  {
    author: "Nosferattus",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Sally_Lightfoot_Crab_2019.jpg",
  }
n_dandelion:
  {
    author: "Clemens Engelhardt",
    license: CC0-1.0,
    source: "Debian package lomiri-wallpapers-16.04, seeding_by_Clements_Engelhardt.jpg",
  }
n_dog:
  {
    author: "Hans Kemperman",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:German-shepherd-4040871920._(2).jpg",
  }
n_dolphin:
  {
    author: "טל שמע",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Eilat_Dolphin_Reef_(3).jpg",
  }
n_duck:
  {
    author: "Bernard Spragg",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Aylesbury_Duck._(9373723157).jpg",
  }
n_earth:
  {
    author: "NASA, Timothée Giet",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:The_Blue_Marble.jpg",
  }
n_giraffe:
  {
    author: "Sergio Cambelo",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Giraffe.JPG",
  }
n_goat:
  {
    author: "JoachimKohlerBremen",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Walliser_Schwarzhalsziege,_Belalp_2014.jpg",
  }
n_gorilla:
  {
    author: "Charles J. Sharp",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Mountain_gorilla_(Gorilla_beringei_beringei)_female_2.jpg",
  }
n_hawk:
  {
    author: "Frank Schulenburg",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Female_northern_harrier_in_flight-1142.jpg",
  }
n_hedgehog:
  {
    author: "George Chernilevsky",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Erinaceus_roumanicus_2020_G2.jpg",
  }
n_hen:
  {
    author: "Tranquilles",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Chickens_at_Tranquilles_B%26B.JPG",
  }
n_horse:
  {
    author: "Eatcha",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Zaniskari_Horse_in_Ladakh.jpg",
  }
n_kangaroo:
  {
    author: "Vicki Nunn",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Eastern_Grey_Kangaroo_%26_Joey2.jpg",
  }
n_koala:
  {
    author: "BurningWell",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Koala_Perth_Zoo.jpg",
  }
n_lizard:
  {
    author: "Nilesh1104",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:GARDEN_CHAMELEON.jpeg",
  }
n_monkey:
  {
    author: "PJeganathan",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Bonnet_macaques_in_anaimalai_hills_JEG2730.jpg",
  }
n_moose:
  {
    author: "Ryan Hagerty",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Male_Moose.jpg",
  }
n_mountain:
  {
    author: "Aitzol Berasategi",
    license: CC-BY-4.0,
    source: "Debian package lomiri-wallpapers-16.04, picosdeeuropa_by_Aitzol_Berasategi.jpg",
  }
n_owl:
  {
    author: "Lepale",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Owl_The_Nightbird.jpg",
  }
n_panda:
  {
    author: "Jeff Kubina",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Giant_Panda_2004-03-2.jpg",
  }
n_parrot:
  {
    author: "Dcoetzee",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Scarlet_macaw_at_Cougar_Mountain_Zoological_Park.jpg",
  }
n_penguin:
  {
    author: "Gordon Leggett / Wikimedia Commons",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:2019-03-03_Chinstrap_penguin_on_Barrientos_Island,_Antarctica.jpg",
  }
n_pig:
  {
    author: "Teinesavaii",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Pig_1,_Savaii,_Samoa.JPG",
  }
n_polar_bear:
  {
    author: "anonymous",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Churchill_Wildlife_Management_Area_polar_bear30.JPG",
  }
n_pyramid:
  {
    author: "Chipdawes",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:RedPyramid.JPG",
  }
n_rhinoceros:
  {
    author: "Charles J. Sharp",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Indian_rhinoceros_(Rhinoceros_unicornis)_4.jpg",
  }
n_river:
  {
    author: "Nikater",
    license: Public domain,
    source: "https://commons.wikimedia.org/wiki/File:Canyon_de_chelly09.jpg",
  }
n_sheep:
  {
    author: "Rob Mitchell",
    license: CC0-1.0,
    source: "https://commons.wikimedia.org/wiki/File:Sheep_(33625876592).jpg",
  }
n_squirrel:
  {
    author: "Роман Наумов",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:%D0%91%D1%96%D0%BB%D0%BA%D0%B0_%D0%BD%D0%B0_%D0%B4%D0%B5%D1%80%D0%B5%D0%B2%D1%96_%D0%B2_%D0%B4%D0%B5%D0%BD%D0%B4%D1%80%D0%BE%D0%BF%D0%B0%D1%80%D0%BA%D1%83_%D0%9E%D0%BB%D0%B5%D0%BA%D1%81%D0%B0%D0%BD%D0%B4%D1%80%D1%96%D1%8F.jpg",
  }
n_swan:
  {
    author: "Charles J. Sharp",
    license: CC-BY-SA-4.0,
    source: "https://commons.wikimedia.org/wiki/File:Mute_swans_(Cygnus_olor)_and_cygnets.jpg",
  }
