import {
  getSubscriptionStatus,
  SUBSCRIPTION_EVENTS,
  type SubscriptionEvent,
} from '@troyline/domain/subscription';
import { Argument, type Command } from 'commander';
import { recordSubscriptionEvent } from '../buyers/recordSubscriptionEvent';
import { printLines, runWithDatabase, type OperatorContext } from './context';
import { parsePhone, parseTime } from './parseArguments';

export function addSubscriptionCommand(program: Command, context: OperatorContext): void {
  program
    .command('subscription')
    .description("record an event in a buyer's monthly subscription")
    .argument(
      '<phone>',
      'the number with which the buyer signs in, such as +27821234567',
      parsePhone,
    )
    .addArgument(new Argument('<event>', 'what happened').choices(SUBSCRIPTION_EVENTS))
    .option('--at <time>', 'when it happened, such as 2024-09-30T14:00Z (default: now)', parseTime)
    .action(async (phone: string, event: SubscriptionEvent, options: { at?: Date }) => {
      const now = context.clock.now();
      const at = options.at ?? now;
      if (at > now) throw new Error(`--at ${at.toISOString()} is in the future.`);

      const result = await runWithDatabase(context, (db) =>
        recordSubscriptionEvent(db, { phone, event, at }),
      );
      if (!result) throw new Error(`No buyer is registered with the sign-in number ${phone}.`);

      const { subscription, isApplied } = result;
      if (!isApplied) {
        const status = getSubscriptionStatus(subscription, at);
        throw new Error(`Nothing was recorded: "${event}" does not apply in the status ${status}.`);
      }
      printLines(context.stdout, [
        `Recorded "${event}" for ${phone}. Status: ${getSubscriptionStatus(subscription, now)}.`,
        `Paid until ${subscription.subscriptionExpiresAt}, listed until ${subscription.subscriptionListedUntil}.`,
      ]);
    });
}
