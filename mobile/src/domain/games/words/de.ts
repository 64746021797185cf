import type { WordList } from '../wordScramble';

export const de: WordList = {
  study: `
    buch heft wort kurs text tafel stift pause kunst musik atlas schule papier lineal kreide
    klasse physik chemie sprache gedicht kapitel aufsatz studium semester biologie alphabet`,
  nature: `
    baum wald mond meer wind berg sonne blume wolke nebel stern insel wiese fluss garten strand
    himmel schnee sommer herbst vulkan gebirge muschel horizont frühling lavendel`,
  food: `
    brot reis käse keks apfel birne honig suppe milch salat nudel banane tomate kuchen butter
    melone brezel kirsche zitrone karotte joghurt erdbeere pfirsich himbeere brokkoli`,
  home: `
    sofa bett vase dach topf lampe tisch stuhl tasse kerze regal küche gabel kissen teller
    löffel balkon sessel fenster spiegel teppich schrank vorhang handtuch terrasse`,
  animals: `
    ente eule igel hase löwe hund katze pferd fuchs tiger zebra biber vogel frosch delfin schwan
    hummel pinguin giraffe elefant hamster papagei flamingo schwalbe`,
};
