import { useNowMs } from '../lib/clock';
import { formatInstant, formatter } from '../lib/format';

export function TimeAgo({ instant }: { instant: string }) {
  const text = useNowMs((nowMs) => formatter.formatAge(nowMs - Date.parse(instant)));
  return (
    <time dateTime={instant} title={formatInstant(instant)} className="whitespace-nowrap">
      {text}
    </time>
  );
}
