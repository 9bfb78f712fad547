import { formatCount } from '@troyline/domain/text';
import { Option, type Command } from 'commander';
import sortBy from 'lodash/sortBy.js';
import path from 'node:path';
import { importCatalog } from '../imports/catalog/importCatalog';
import {
  isRejected,
  type ImportReport,
  type ImportServices,
  type WriteOptions,
} from '../imports/importRun';
import { importDeductions } from '../imports/market/importDeductions';
import { importQuotes } from '../imports/market/importQuotes';
import { importRates } from '../imports/market/importRates';
import { importPhotos } from '../imports/photos/importPhotos';
import { MAX_LISTED_ERRORS } from '../imports/rowErrors';
import { DATE_ORDERS } from '../imports/table/dates';
import { DECIMAL_MARKS } from '../imports/table/numbers';
import { printLines, runWithDatabase, type OperatorContext } from './context';
import { appendDirection, parseCurrency, parseMetal } from './parseArguments';

const CATALOG_HELP = `
Columns: code, weight_kg, pt_gpt, pd_gpt, rh_gpt
Optional: id, ref, aliases, brand, models, manufacturer, monolith_type, body_metal
Separate aliases and models with |. A header can name another unit: "Weight (g)", "Pt %".
A row updates the catalyst with its id, else its ref, else its brand and code.`;

const QUOTES_HELP = `
Columns, in USD per troy ounce, in one of three layouts:
  metal, usdPerOz, quotedAt
  Date, Platinum, Palladium, Rhodium
  Date, Price (or Close), with --metal`;

const FX_HELP = `
Columns, in one of two layouts:
  currency, perUsd, asOf
  Date and a column per currency (USD, ZAR, ...), with --base
With --base USD, a EUR rate is per-base as 1 USD = 0.9 EUR, and in-base as 1 EUR = 1.11 USD.`;

const DEDUCTIONS_HELP = `
Columns: region, recycling_per_kg, moisture_pct, recovery_pt, recovery_pd, recovery_rh,
logistics_per_unit. A region is a country code, such as ZA, or "default". Costs are in USD.`;

const PHOTOS_HELP = `
Name each JPEG, PNG or WebP file after a catalyst's code, alias or id:
  "1K0 178 EA.jpg", then "1K0 178 EA_2.jpg" for its second photo`;

type Importer<Options> = (
  services: ImportServices,
  sourcePath: string,
  options: Options,
) => Promise<ImportReport>;

function printReport(
  { stdout, stderr }: OperatorContext,
  subject: string,
  report: ImportReport,
  options: WriteOptions,
): void {
  const { counts, errors, notes, summary } = report;
  const isTruncated = errors.count > MAX_LISTED_ERRORS;
  const errorCount = isTruncated
    ? `more than ${MAX_LISTED_ERRORS} faults`
    : formatCount(errors.count, 'fault');
  printLines(stdout, [...notes]);
  printLines(
    stderr,
    sortBy(errors.listed, 'line').map(({ message }) => message),
  );
  if (isTruncated) printLines(stderr, ['... and more']);

  if (isRejected(errors, options)) {
    throw new Error(
      `Nothing was imported: ${errorCount}. Correct the input, or add --skip-invalid to take the rest.`,
    );
  }
  if (errors.count > 0 && counts.added + counts.changed + counts.unchanged === 0) {
    throw new Error(`Nothing was imported: ${errorCount}, and nothing valid is left.`);
  }

  const skipped = errors.rowCount > 0 ? `, ${errors.rowCount} skipped` : '';
  printLines(stdout, summary);
  printLines(stdout, [
    `${subject}: ${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged${skipped}.`,
  ]);
  if (options.dryRun) printLines(stdout, ['Dry run: nothing was written.']);
}

function addWriteOptions(command: Command): Command {
  return command
    .option('--skip-invalid', 'import what is valid, and list the rest')
    .option('--dry-run', 'check and count, but write nothing');
}

function addTableCommand(parent: Command, name: string): Command {
  const appendMapping = (mapping: string, mappings: string[] = []) => [...mappings, mapping];
  return addWriteOptions(parent.command(name))
    .argument('<file>', 'a CSV (UTF-8) or XLSX file')
    .option(
      '--column <name=header>',
      'read a column from another header, or ignore=HEADER; repeatable',
      appendMapping,
    )
    .option('--sheet <name>', 'the sheet of a workbook to read')
    .addOption(
      new Option('--decimal <mark>', 'the decimal mark, if the file does not show it').choices(
        DECIMAL_MARKS,
      ),
    );
}

function addPriceCommand(parent: Command, name: string): Command {
  return addTableCommand(parent, name)
    .addOption(
      new Option('--dates <order>', 'day or month first, if the file does not show it').choices(
        DATE_ORDERS,
      ),
    )
    .option('--accept-jumps', 'accept a price that is far from those around it')
    .option(
      '--replace-days',
      "replace all that is stored for the file's days, the feed's prices too",
    );
}

export function addImportCommands(program: Command, context: OperatorContext): void {
  function createAction<Options extends WriteOptions>(
    subject: string,
    runImport: Importer<Options>,
  ) {
    return async (source: string, options: Options) => {
      const sourcePath = path.resolve(context.workingDirectory, source);
      const reportProgress = (message: string) => printLines(context.stderr, [message]);
      const report = await runWithDatabase(context, (db) =>
        runImport({ db, clock: context.clock, reportProgress }, sourcePath, options),
      );
      printReport(context, subject, report, options);
    };
  }

  const parent = program
    .command('import')
    .description('import catalog, quotes, fx, deductions or photos; all or nothing');

  addTableCommand(parent, 'catalog')
    .description('add and update catalysts')
    .option('--brand <name>', 'the brand of every row, or "any" to match rows by code alone')
    .addHelpText('after', CATALOG_HELP)
    .action(createAction('Catalysts', importCatalog));

  addPriceCommand(parent, 'quotes')
    .description('import platinum, palladium and rhodium prices')
    .option('--metal <metal>', 'Pt, Pd or Rh, for a file that does not name its metal', parseMetal)
    .addHelpText('after', QUOTES_HELP)
    .action(createAction('Quotes', importQuotes));

  addPriceCommand(parent, 'fx')
    .description('import exchange rates')
    .option('--base <currency>', 'what the rates are against, such as EUR or USD', parseCurrency)
    .option(
      '--direction <[currency=]direction>',
      'per-base or in-base; repeatable',
      appendDirection,
    )
    .addHelpText('after', FX_HELP)
    .action(createAction('Rates', importRates));

  addTableCommand(parent, 'deductions')
    .description('set recovery, moisture and costs by region')
    .addHelpText('after', DEDUCTIONS_HELP)
    .action(createAction('Regions', importDeductions));

  addWriteOptions(parent.command('photos'))
    .description('add photos to catalysts')
    .argument('<folder>', 'a folder of photos')
    .addHelpText('after', PHOTOS_HELP)
    .action(createAction('Photos', importPhotos));
}
