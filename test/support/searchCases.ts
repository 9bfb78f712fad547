/** Kinds of query that must find something, with a catalog that holds near misses for each. */
const createCatalyst = (code, brand, carModels, serialAliases = []) => ({
  code,
  brand,
  carModels,
  serialAliases,
});

/** Equally good matches are ordered by id. */
const toSequentialId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const SEARCH_CATALOG = [
  createCatalyst('1K0 178 EA', 'Volkswagen', ['Golf', 'Jetta'], ['1K0 131 701 DQ']),
  createCatalyst('1J0 178 AADL', 'VW', ['Golf IV 1.6']),
  createCatalyst('5M0 178 BA', 'Volkswagen', ['Golf Plus']),
  createCatalyst('6N0 131 701 DQ', 'Volkswagen', ['Polo']),
  createCatalyst('ZJ15', 'Mazda', ['Mazda3']),
  createCatalyst('LF8F', 'Mazda', ['3']),
  createCatalyst('PE99', 'Mazda', ['CX-3']),
  createCatalyst('25051-28340', 'Toyota', ['RAV4']),
  createCatalyst('17410-66150', 'Toyota', ['Land Cruiser']),
  createCatalyst('Corolla back', 'Toyota', []),
  createCatalyst('Corolla front', 'Toyota', []),
  createCatalyst('manifold', 'Toyota', []),
  createCatalyst('30751412', 'Volvo', ['XC90']),
  createCatalyst('31338000', 'Volvo', ['XC 60']),
  createCatalyst('UFJM03', 'Hyundai', ['i30']),
  createCatalyst('7805092', 'BMW', ['3 Series']),
  createCatalyst('7805145', 'BMW', ['5 Series', 'X3']),
  createCatalyst('2EBA0', 'Kia', ["cee'd"]),
  createCatalyst('24320', 'SsangYong', ['Rexton']),
  createCatalyst('K740', 'Peugeot', ['2008']),
  createCatalyst('K216', 'Peugeot', ['206']),
  createCatalyst('C589', 'Renault', ['Clio']),
  createCatalyst('KS7', 'Lexus', ['RX']),
  createCatalyst('4S71-5E211-CA', 'Ford', ['Mondeo']),
  createCatalyst('3M51-SE2I1-AB', 'Ford', ['F-150']),
  createCatalyst('KT 0124', 'Mercedes-Benz', ['C-Class']),
  createCatalyst('ΚΤ ٦٥٧٨', 'Mercedes-Benz', ['E-Class']),
].map((catalyst, index) => ({ id: toSequentialId(index), ...catalyst }));

const GOLFS = ['5M0 178 BA', '1J0 178 AADL', '1K0 178 EA'];

const expectCars = (q, codes, omittedText = null) => ({
  q,
  expected: { mode: 'model', omittedText, items: codes.map((code) => ({ code, match: null })) },
});

const expectCodes = (q, match, codes) => ({
  q,
  expected: { mode: 'code', omittedText: null, items: codes.map((code) => ({ code, match })) },
});

/** Each is typed as from Home, in code mode, unless it has a `mode`. */
export const SEARCH_CASES = [
  expectCars('vw golf', GOLFS),
  { ...expectCodes('ufjm03', 'exact', ['UFJM03']), mode: 'model' },

  expectCars('Mazda 3', ['LF8F', 'ZJ15']),
  expectCars('mazda3', ['LF8F', 'ZJ15']),
  expectCars('mazda cx 3', ['PE99']),
  expectCars('RAV 4', ['25051-28340']),
  expectCars('XC 90', ['30751412']),
  expectCars('xc60', ['31338000']),
  expectCars('i 30', ['UFJM03']),
  expectCars('3series', ['7805092']),
  expectCars('Landcruiser', ['17410-66150']),
  expectCars('ceed', ['2EBA0']),
  expectCars('ssang yong', ['24320']),
  expectCars('ford 150', ['3M51-SE2I1-AB']),
  expectCars('mercedes c class', ['KT 0124']),

  expectCars('vw golf 2008', GOLFS, '2008'),
  expectCars('VW Golf 5', GOLFS, '5'),
  expectCars('golf5', GOLFS, '5'),
  expectCars('golf Mk 5 (2004-2008)', GOLFS, 'Mk 5 2004-2008'),
  expectCars('vw golf ٢٠٠٨', GOLFS, '2008'),
  expectCars('vw golf iv 2001', ['1J0 178 AADL'], '2001'),
  expectCars('Mazda 3 2010', ['LF8F', 'ZJ15'], '2010'),
  expectCars('bmw 3 series E46', ['7805092'], 'E46'),
  expectCars('Peugeot 2008', ['K740']),
  ...['Renault 2008', 'vw gol 2008', 'toyota land 2008', 'volvo xc 40', 'vw golf diesel'].map(
    (q) => ({ ...expectCars(q, []), mode: 'model' }),
  ),

  expectCars('toyota corolla', ['Corolla back', 'Corolla front']),
  expectCars('toyota corolla 2008', ['Corolla back', 'Corolla front'], '2008'),

  expectCodes('K70', 'close', ['K740']),
  expectCodes('C89', 'close', ['C589']),
  expectCodes('KR7', 'close', ['KS7']),
  expectCodes('7O1 DQ', 'close', ['1K0 178 EA', '6N0 131 701 DQ']),
  expectCodes('5E2II', 'close', ['3M51-SE2I1-AB', '4S71-5E211-CA']),
  expectCodes('Clio C589', 'close', ['C589']),
  expectCodes('K?40', 'close', ['K740']),

  expectCodes('KT ٠١٢٤', 'exact', ['KT 0124']),
  expectCodes('KT ۰۱۲۴', 'exact', ['KT 0124']),
  expectCodes('ΚΤ 0124', 'exact', ['KT 0124']),
  expectCodes('KT 6578', 'exact', ['ΚΤ ٦٥٧٨']),
].map((searchCase) => ({ mode: 'code', ...searchCase }));
