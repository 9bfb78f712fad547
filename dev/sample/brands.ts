export interface SampleBrand {
  name: string;
  models: string[];
  /** `#` is a digit, `@` a letter and `*` either. */
  codePatterns: string[];
}

const VAG_PATTERNS = [
  '#@# 178 @@',
  '#@# 131 701 @@',
  '#@# 166 @@',
  '#@# 178 @@@@',
  '#@# 254 ### @',
];
const PSA_PATTERNS = ['K###', 'TR PSA K###', '96########', '98### #### @'];
const GM_PATTERNS = ['GM##', '555#####', '25######', '126#####'];
const KOREAN_PATTERNS = ['#@@@#', '@@@@##', '28950-#@###'];
const FIAT_PATTERNS = ['46######', '55######', '5#### @## *'];

function createBrand(name: string, models: string, codePatterns: string[]): SampleBrand {
  return { name, models: models.split('|'), codePatterns };
}

export const SAMPLE_BRANDS = [
  createBrand('Volkswagen', 'Golf|Polo|Passat|Jetta|Tiguan|Caddy|Amarok|Touran', VAG_PATTERNS),
  createBrand('Audi', 'A1|A3|A4|A6|Q3|Q5|Q7|TT', VAG_PATTERNS),
  createBrand('Škoda', 'Fabia|Octavia|Superb|Yeti|Kodiaq', VAG_PATTERNS),
  createBrand('Seat', 'Ibiza|León|Altea|Toledo', VAG_PATTERNS),
  createBrand('Porsche', '911|Boxster|Cayenne|Macan', ['9## 113 ### ##']),
  createBrand('BMW', '1 Series|3 Series|5 Series|7 Series|X1|X3|X5', ['7######', '1 7## ###']),
  createBrand('Mini', 'Cooper|Countryman|Clubman', ['75#####', '85#####']),
  createBrand('Mercedes-Benz', 'A-Class|C-Class|E-Class|S-Class|Sprinter|Vito', [
    'KT ####',
    'A ### 490 ## 14',
  ]),
  createBrand('Opel', 'Astra|Corsa|Vectra|Insignia|Zafira|Meriva', GM_PATTERNS),
  createBrand('Chevrolet', 'Cruze|Silverado|Malibu|Spark|Equinox', GM_PATTERNS),
  createBrand('Ford', 'Fiesta|Focus|Mondeo|Ranger|Transit|F-150|Kuga', [
    '#@##-5E211-@@',
    '#@#*-5E212-@@',
    '@@##-5F297-@@',
  ]),
  createBrand('Jeep', 'Cherokee|Wrangler|Compass|Renegade', ['P68######@@', '52###### @@']),
  createBrand('Dodge', 'Ram|Charger|Caravan|Durango', ['P04######@@', '###@@']),
  createBrand('Peugeot', '206|207|208|307|308|407|Partner', PSA_PATTERNS),
  createBrand('Citroën', 'C3|C4|C5|Berlingo|Xsara Picasso', PSA_PATTERNS),
  createBrand('Renault', 'Clio|Mégane|Scénic|Laguna|Kangoo', ['C###', '8200######', '208A0####R']),
  createBrand('Fiat', 'Punto|Panda|500|Ducato|Doblò', FIAT_PATTERNS),
  createBrand('Alfa Romeo', '147|156|159|Giulietta', FIAT_PATTERNS),
  createBrand('Volvo', 'S40|S60|V70|XC60|XC90', ['30######', '31######', '86#####']),
  createBrand('Land Rover', 'Defender|Discovery|Freelander', ['KAT ###', '@@##-5E214-@@']),
  createBrand('Jaguar', 'XF|XJ|X-Type|S-Type', ['#@##-5E213-@@']),
  createBrand('Toyota', 'Corolla|Yaris|Hilux|Prius|RAV4|Camry|Land Cruiser', [
    '@@#',
    '#@###',
    '25051-#@###',
    '17410-#####',
  ]),
  createBrand('Lexus', 'IS|GS|RX|LS', ['@@##', '17140-#####']),
  createBrand('Honda', 'Civic|Accord|CR-V|Jazz|HR-V', ['18160-@@@-@##', '18190-*@*-@##']),
  createBrand('Nissan', 'Micra|Qashqai|Navara|X-Trail|Almera', ['#@@-@##', '208A2-#@@#@']),
  createBrand('Mazda', 'Mazda2|Mazda3|Mazda6|CX-5|MX-5', ['@@#* 20 500', '@#@# #@##']),
  createBrand('Mitsubishi', 'Lancer|Outlander|Pajero|L200', ['1584@###', 'MN######']),
  createBrand('Subaru', 'Impreza|Forester|Legacy|Outback', ['@C@@#', '44620-@@###']),
  createBrand('Suzuki', 'Swift|Vitara|Jimny|SX4', ['##@-C##', '14150-##@##']),
  createBrand('Hyundai', 'i10|i20|i30|Tucson|Elantra|Santa Fe', KOREAN_PATTERNS),
  createBrand('Kia', 'Picanto|Rio|Ceed|Sportage|Sorento', KOREAN_PATTERNS),
];
