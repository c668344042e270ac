house:
  text: casa
  gender: f
  article: la
  accepted: [chalé, vivienda]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: masa
  describe: Edificio donde vive una familia.
  sentence: Se paga con una hipoteca.
  phrase: Pase, está usted en su…
  answers:
    category: un edificio
    function: para vivir
    parts: tejado, puerta y ventanas
    who: una familia

church:
  text: iglesia
  gender: f
  article: la
  accepted: [ermita, parroquia, capilla]
  syllables: 3
  firstSound: i
  lastSound: a
  rhyme: anestesia
  describe: Edificio con campanario donde se oye misa.
  sentence: Allí se celebran los bautizos.
  phrase: Se casaron por la…
  answers:
    category: un edificio
    happens: se celebra misa
    parts: altar y campanario
    material: de piedra

hospital:
  text: hospital
  gender: m
  article: el
  accepted: [clínica]
  syllables: 3
  firstSound: o
  lastSound: l
  rhyme: sal
  describe: Edificio donde ingresan los enfermos.
  sentence: Las visitas suben a planta con flores.
  phrase: La ambulancia lo llevó al…
  answers:
    category: un edificio
    happens: se cura a los enfermos
    who: los sanitarios
    parts: quirófanos y habitaciones

factory:
  text: fábrica
  gender: f
  article: la
  accepted: [industria]
  syllables: 3
  firstSound: f
  lastSound: a
  nearRhyme: máquina
  describe: Nave con chimeneas donde se producen cosas.
  sentence: Su sirena anuncia el cambio de turno.
  phrase: La cadena de montaje está en la…
  answers:
    category: un edificio
    happens: se producen cosas
    who: los obreros
    location: en el polígono

gas-station:
  text: gasolinera
  gender: f
  article: la
  accepted: [estación de servicio]
  syllables: 5
  firstSound: g
  lastSound: a
  rhyme: pera
  describe: Lugar donde se llena el depósito.
  sentence: Allí también se hinchan las ruedas.
  phrase: Paramos a repostar en la…
  answers:
    function: para repostar
    location: en la carretera
    parts: surtidores y tienda
    who: los conductores

garage:
  text: garaje
  gender: m
  article: el
  accepted: [cochera]
  syllables: 3
  firstSound: g
  lastSound: e
  rhyme: traje
  describe: Local de la casa donde se aparca.
  sentence: Delante de su puerta hay un vado.
  phrase: Un piso con plaza de…
  answers:
    function: para aparcar
    location: junto a la casa
    parts: una puerta grande
    who: los conductores

barn:
  text: granero
  gender: m
  article: el
  accepted: [pajar, establo]
  syllables: 3
  firstSound: g
  lastSound: o
  rhyme: velero
  describe: Edificio donde se almacena la cosecha.
  sentence: Tras la siega se llena de sacos.
  phrase: El trigo se guarda en el…
  answers:
    category: un edificio
    function: para guardar la cosecha
    material: de madera
    location: en el campo

cabin:
  text: cabaña
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: caña
  describe: Casita de troncos en el bosque.
  sentence: Se alquila para descansar en la sierra.
  phrase: El leñador vive en una…
  answers:
    material: de troncos
    location: en el bosque
    function: para refugiarse
    goesWith: con la chimenea

igloo:
  text: iglú
  gender: m
  article: el
  syllables: 2
  firstSound: i
  lastSound: u
  rhyme: bambú
  describe: Casa redonda de bloques de hielo.
  sentence: Se entra a gatas por un túnel.
  phrase: El esquimal vive en un…
  answers:
    material: de hielo
    shape: de cúpula
    location: en la nieve
    function: para refugiarse
