import type { MissingSeries } from '../../hooks/useChartYear';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function MissingSeriesNotice({
  error,
  onRemove,
}: Pick<MissingSeries, 'error'> & { onRemove: () => void }) {
  if (!error) return null;
  return (
    <Notice isWarning message={`One of your choices isn't on the chart. ${getErrorMessage(error)}`}>
      <Button variant="link" label="Leave it out" onPress={onRemove} />
    </Notice>
  );
}
