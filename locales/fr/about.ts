export const about = {
  about: {
    title: "À propos de Sayable",
    summary: "Conseils, vie privée et crédits",
    version: "Version {{version}}",
    guide: "Aider quelqu’un à s’entraîner",
    privacy: "Vie privée",
    making: "Conception",
    points: {
      wait: {
        title: "Attendez d’abord",
        body: "Comptez lentement jusqu’à dix. Le mot vient souvent tout seul.",
      },
      leastHelp: {
        title: "Aidez juste ce qu’il faut",
        body: "Donnez un indice à la fois, puis attendez. Si chercher devient pénible, choisissez « Aide forte d’abord ».",
      },
      sound: {
        title: "Dites le son, pas la lettre",
        body: "Pour « fraise », dites « fff », et non « effe ».",
      },
      finish: {
        title: "Terminez par le mot",
        body: "Une fois le mot trouvé, avec ou sans aide, dites-le ensemble deux ou trois fois. Il est correct dès qu’on peut le reconnaître.",
      },
      often: {
        title: "Un peu, mais souvent",
        body: "Travaillez presque chaque jour les mots qui comptent pour la personne. Arrêtez quand elle est fatiguée.",
      },
      onDevice: {
        title: "Tout reste sur cet appareil",
        body: "Il n’y a ni compte, ni publicité, ni mesure d’audience, et Sayable n’utilise jamais le micro. Les photos sont conservées sans leur localisation.",
      },
      noBackup: {
        title: "Seuls les rapports envoyés quittent l’appareil",
        body: "Rien n’est sauvegardé en ligne : supprimer Sayable supprime ses données. Envoyez par e-mail les rapports à conserver.",
      },
      pictures: {
        title: "Images",
        body: "La plupart des animaux et quelques lieux sont des photographies sous licence libre. Elles ont été recadrées, parfois avec un fond prolongé, et gardent leur licence. Les autres sont des images de synthèse, dont les personnages sont fictifs.",
      },
      voice: {
        title: "Voix",
        body: "C’est une voix de synthèse, produite par un modèle neuronal et vérifiée par reconnaissance vocale. Elle n’a pas été enregistrée par une personne.",
      },
      words: {
        title: "Mots et indices",
        body: "Un modèle de langage les a écrits et vérifiés. Aucun clinicien ni locuteur natif ne les a relus, et Sayable ne remplace pas l’orthophoniste.",
      },
    },
  },
  credits: {
    title: "Crédits et licences",
    voice: "Voix : {{title}}",
    font: "Police : {{title}}",
    software: "Logiciel : {{title}}",
    photograph: "Photographie recadrée : {{title}}",
    model: "Modèle 3D adapté : {{title}}",
  },
};
