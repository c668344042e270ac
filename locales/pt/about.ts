export const about = {
  about: {
    title: "Sobre o Sayable",
    summary: "Como ajudar, privacidade e créditos",
    version: "Versão {{version}}",
    guide: "Como ajudar no treino",
    privacy: "Privacidade",
    making: "Como foi feito",
    points: {
      wait: {
        title: "Primeiro, espere",
        body: "Conte devagar até dez. Muitas vezes a palavra vem sozinha.",
      },
      leastHelp: {
        title: "Dê só a ajuda necessária",
        body: "Dê uma pista de cada vez e espere. Se errar causa aflição, escolha “Mais ajuda primeiro”.",
      },
      sound: { title: "Diga o som, não a letra", body: "Para “faca”, diga “fff”, e não “efe”." },
      finish: {
        title: "Termine com a palavra",
        body: "Com ou sem ajuda, repitam juntos duas ou três vezes. Conte como acerto se quem ouve entenderia.",
      },
      often: {
        title: "Um pouco por dia",
        body: "Treine as palavras importantes para a pessoa, quase todos os dias. Pare quando ela se cansar.",
      },
      onDevice: {
        title: "Tudo fica neste aparelho",
        body: "Não há contas, anúncios nem coleta de dados de uso, e o Sayable nunca usa o microfone. As fotos são guardadas sem a localização.",
      },
      noBackup: {
        title: "Só sai o relatório que você enviar",
        body: "Nada vai para a nuvem, então remover o Sayable apaga os dados. Envie por e-mail os relatórios que quiser guardar.",
      },
      pictures: {
        title: "Figuras",
        body: "A maioria dos animais e alguns lugares são fotografias de licença aberta. Elas foram recortadas, algumas com o fundo ampliado, e mantêm suas licenças. As outras figuras foram feitas em computador, e as pessoas nelas não são reais.",
      },
      voice: {
        title: "Voz",
        body: "A voz é sintética. Foi criada por um modelo neural de fala e conferida por um reconhecedor de fala, e não gravada por uma pessoa.",
      },
      words: {
        title: "Palavras e pistas",
        body: "Foram escritas e conferidas por um modelo de linguagem. Nenhum profissional de saúde ou falante nativo as revisou, e o Sayable não substitui o fonoaudiólogo.",
      },
    },
  },
  credits: {
    title: "Créditos e licenças",
    voice: "Voz: {{title}}",
    font: "Fonte: {{title}}",
    software: "Programa: {{title}}",
    photograph: "Fotografia recortada: {{title}}",
    model: "Modelo 3D adaptado: {{title}}",
  },
};
