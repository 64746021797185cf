import type { WordList } from '../wordScramble';

export const es: WordList = {
  study: `
    aula mapa nota tiza arte libro lápiz papel regla clase poema letra examen música idioma
    física recreo escuela ciencia lectura mochila química cuaderno historia alfabeto`,
  nature: `
    luna nube lago flor hoja isla árbol playa cielo nieve valle campo bosque lluvia jardín
    viento océano volcán pradera montaña cascada planeta estrella amanecer`,
  food: `
    sopa nuez miel piña arroz queso leche limón melón fresa pasta tomate cereza sandía helado
    aceite naranja manzana plátano galleta tortilla aguacate calabaza almendra`,
  home: `
    mesa sofá cama taza vaso silla plato reloj manta llave horno puerta espejo cocina toalla
    balcón sillón ventana lámpara cuchara cortina armario almohada alfombra`,
  animals: `
    gato pato rana león búho loro perro tigre cebra panda cisne oveja koala conejo delfín jirafa
    nutria caballo tortuga ballena ardilla elefante mariposa pingüino`,
};
