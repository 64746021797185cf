import type { WordList } from '../wordScramble';

export const pl: WordList = {
  study: `
    mapa atom kreda klasa nauka słowo atlas ławka szkoła zeszyt ołówek lekcja papier wiersz
    muzyka plecak książka tablica linijka notatka alfabet historia biologia rozdział`,
  nature: `
    góra fala liść łąka lato rzeka morze kwiat niebo plaża wyspa śnieg drzewo słońce chmura
    deszcz dolina wiosna gwiazda jezioro księżyc planeta wodospad strumień horyzont`,
  food: `
    zupa miód kawa kiwi chleb mleko masło banan arbuz jabłko malina śliwka ciasto orzech gruszka
    cytryna pomidor makaron pierogi herbata naleśnik ziemniak kalafior`,
  home: `
    stół okno sofa dach lampa łóżko kubek dywan fotel zegar szafa półka lustro talerz balkon
    świeca kanapa krzesło kuchnia czajnik ręcznik poduszka łazienka doniczka`,
  animals: `
    sowa żaba ryba słoń foka pies zebra panda wydra bóbr koala kaczka królik delfin żyrafa
    tygrys chomik papuga pingwin flaming wieloryb pszczoła jaskółka wielbłąd`,
};
