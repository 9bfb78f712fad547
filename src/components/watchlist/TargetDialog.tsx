import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { formatMoney } from '@troyline/domain/format';
import type { Asset } from '@troyline/domain/history';
import {
  convertTarget,
  createTarget,
  suggestTargetAmount,
  type Target,
} from '@troyline/domain/target';
import { useAmountField } from '../../hooks/useAmountField';
import type { ViewerMarket } from '../../utils/viewerMarket';
import { findValue } from '../../utils/watchlist/watchStatus';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const STEPS = [
  { label: '−10%', stepPct: -10 },
  { label: '−5%', stepPct: -5 },
  { label: '+5%', stepPct: 5 },
  { label: '+10%', stepPct: 10 },
];

interface TargetDialogProps {
  target: Target | undefined;
  asset: Asset;
  viewerMarket: ViewerMarket;
  onSave: (target: Target | null) => void;
  onCancel: () => void;
}

export function TargetDialog({ target, asset, viewerMarket, onSave, onCancel }: TargetDialogProps) {
  const presentMarket = viewerMarket.market;
  // Without a rate for the target's own currency, it can only be replaced by a new one.
  const targetMarket = target && viewerMarket.findMarket(target.currency);
  const market = targetMarket ?? presentMarket;
  const { currency } = market.current;
  const value = findValue(asset, market);

  function saveAmount(amount: DecimalString): string | undefined {
    if (value === undefined) return 'A target needs a value to start from. Check again later.';
    const isUnchanged = targetMarket && new Decimal(amount).equals(target.amount);
    const nextTarget = isUnchanged ? target : createTarget({ amount, currency }, value);
    if (!nextTarget) return "That is today's value. Type an amount above or below it.";
    onSave(nextTarget);
  }

  const field = useAmountField(targetMarket ? target : { currency }, saveAmount);
  return (
    <Dialog
      title="Target value"
      message={
        value &&
        `Today it is worth ${formatMoney(value, currency)}. Pick a value above or below that, and Home shows when it gets there.`
      }
      confirm={{ label: 'Save', onPress: field.onSubmitEditing }}
      onCancel={onCancel}
    >
      <TextField {...field} label="Target" autoFocus={!target} />
      {value !== undefined && (
        <Row wrap gap={6} rowGap={0}>
          {STEPS.map(({ label, stepPct }) => (
            <Chip
              key={label}
              onPress={() => field.onChangeText(suggestTargetAmount(value, stepPct))}
            >
              <Text size="caption">{label}</Text>
            </Chip>
          ))}
        </Row>
      )}
      {target && (
        <SplitRow>
          <Button variant="link" label="Remove target" onPress={() => onSave(null)} />
          {market !== presentMarket && (
            <Button
              variant="link"
              label={`Move to ${presentMarket.current.currency}`}
              onPress={() => onSave(convertTarget(target, market, presentMarket))}
            />
          )}
        </SplitRow>
      )}
    </Dialog>
  );
}
