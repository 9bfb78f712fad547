import { Command, CommanderError } from 'commander';
import { describeError } from '../describeError';
import { printLines, type OperatorContext } from './context';
import { addExportCommands } from './exportCommands';
import { addImportCommands } from './importCommands';
import { addRefreshCommand } from './refreshCommand';
import { addRemoveCommands } from './removeCommands';
import { addStatusCommand } from './statusCommand';
import { addSubscriptionCommand } from './subscriptionCommand';

function explainFailure(error: unknown): string {
  const { code, path } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' && path ? `No such file or folder: ${path}` : describeError(error);
}

/** Runs one command line, and returns its exit code. */
export async function runOperator(args: string[], context: OperatorContext): Promise<number> {
  const program = new Command('operator')
    .description(
      'The Troyline back office. It needs DATABASE_URL, and migrates that database first.',
    )
    .exitOverride()
    .showHelpAfterError('Add --help for the usage.')
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });

  addImportCommands(program, context);
  addExportCommands(program, context);
  addRemoveCommands(program, context);
  addRefreshCommand(program, context);
  addSubscriptionCommand(program, context);
  addStatusCommand(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    printLines(context.stderr, [explainFailure(error)]);
    return 1;
  }
}
