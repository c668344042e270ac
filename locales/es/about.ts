export const about = {
  about: {
    title: "Acerca de Sayable",
    summary: "Cómo ayudar, privacidad y créditos",
    version: "Versión {{version}}",
    guide: "Cómo ayudar a practicar",
    privacy: "Privacidad",
    making: "Cómo se hizo",
    points: {
      wait: {
        title: "Primero, espere",
        body: "Cuente despacio hasta diez. A menudo la palabra sale sola.",
      },
      leastHelp: {
        title: "Dé solo la ayuda necesaria",
        body: "Ofrezca las pistas de una en una y espere tras cada una. Si fallar causa malestar, elija «De más a menos ayuda».",
      },
      sound: { title: "Diga el sonido, no la letra", body: "Para «falda», diga «fff», no «efe»." },
      finish: {
        title: "Termine con la palabra",
        body: "Salga como salga, díganla juntos dos o tres veces. Cuéntela como correcta si otra persona la entendería.",
      },
      often: {
        title: "Poco y a menudo",
        body: "Practique casi a diario las palabras que le importan a la persona. Pare cuando se canse.",
      },
      onDevice: {
        title: "Todo se queda en este dispositivo",
        body: "No hay cuentas, anuncios ni análisis de uso, y Sayable nunca usa el micrófono. Las fotos se guardan sin su ubicación.",
      },
      noBackup: {
        title: "Solo salen los informes que usted envíe",
        body: "No hay copia en la nube: al desinstalar Sayable se borran sus datos. Envíe por correo los informes que quiera conservar.",
      },
      pictures: {
        title: "Imágenes",
        body: "Casi todos los animales y algunos lugares son fotografías con licencia abierta. Se han recortado, algunas con el fondo ampliado, y conservan su licencia. Las demás imágenes están hechas por ordenador, y sus personas no son reales.",
      },
      voice: {
        title: "Voz",
        body: "La voz es sintética. No la grabó una persona: se creó con un modelo neuronal y se comprobó con un reconocedor de voz.",
      },
      words: {
        title: "Palabras y pistas",
        body: "Las escribió y comprobó un modelo de lenguaje. Ningún profesional clínico ni hablante nativo las ha revisado, y Sayable no sustituye a un logopeda.",
      },
    },
  },
  credits: {
    title: "Créditos y licencias",
    voice: "Voz: {{title}}",
    font: "Tipo de letra: {{title}}",
    software: "Programa: {{title}}",
    photograph: "Fotografía recortada: {{title}}",
    model: "Modelo 3D adaptado: {{title}}",
  },
};
