import { isUnanswered, messageOf } from '@/services/api/apiError';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { Spinner } from './Spinner';

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  /** Completes "Couldn't load …". */
  subject: string;
}

/** For a query with no data yet: loading, offline or failed. */
export function NotLoaded({ query, subject }: Props) {
  if (!query.error || query.isFetching) return <Spinner />;
  const text = isUnanswered(query.error)
    ? 'This loads by itself once you’re back online.'
    : messageOf(query.error);
  return (
    <Placeholder title={`Couldn’t load ${subject}`} text={text}>
      <Button label="Try again" look="outline" small onPress={query.refetch} />
    </Placeholder>
  );
}
