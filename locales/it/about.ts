export const about = {
  about: {
    title: "Informazioni",
    summary: "Come aiutare, riservatezza e crediti",
    version: "Versione {{version}}",
    guide: "Come aiutare negli esercizi",
    privacy: "Riservatezza",
    making: "Come è stata realizzata",
    points: {
      wait: {
        title: "Prima aspetti",
        body: "Conti lentamente fino a dieci. Spesso la parola arriva da sola.",
      },
      leastHelp: {
        title: "Dia solo l’aiuto che serve",
        body: "Offra un aiuto alla volta, poi aspetti. Se i tentativi sono frustranti, scelga «Prima l’aiuto massimo».",
      },
      sound: {
        title: "Dica il suono, non la lettera",
        body: "Per «fiore» dica «fff», non «effe».",
      },
      finish: {
        title: "Concluda con la parola",
        body: "Comunque sia arrivata, ripetetela insieme due o tre volte. La consideri corretta se chi ascolta la capirebbe.",
      },
      often: {
        title: "Poco e spesso",
        body: "Proponga quasi ogni giorno le parole che contano per la persona. Si fermi quando è stanca.",
      },
      onDevice: {
        title: "Tutto resta su questo dispositivo",
        body: "Non ci sono iscrizioni, pubblicità né raccolta di dati d’uso, e Sayable non usa mai il microfono. Le foto sono salvate senza la posizione.",
      },
      noBackup: {
        title: "Escono solo i resoconti che invia",
        body: "Non esiste una copia in rete: se rimuove Sayable, rimuove anche i dati. Invii per email i resoconti da conservare.",
      },
      pictures: {
        title: "Immagini",
        body: "Gran parte degli animali e alcuni luoghi sono fotografie con licenza libera. Sono state ritagliate, alcune con lo sfondo esteso, e mantengono la loro licenza. Le altre immagini sono create al computer e le persone raffigurate non sono reali.",
      },
      voice: {
        title: "Voce",
        body: "La voce è sintetica. È stata creata con un modello neurale e controllata con il riconoscimento vocale, non registrata da una persona.",
      },
      words: {
        title: "Parole e aiuti",
        body: "Li ha scritti e controllati un modello linguistico. Nessun clinico o madrelingua li ha rivisti, e Sayable non sostituisce il logopedista.",
      },
    },
  },
  credits: {
    title: "Crediti e licenze",
    voice: "Voce: {{title}}",
    font: "Carattere: {{title}}",
    software: "Programma: {{title}}",
    photograph: "Fotografia ritagliata: {{title}}",
    model: "Modello 3D adattato: {{title}}",
  },
};
