import { counted } from '@emberseal/domain/text/counting';

import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Unhurried } from '../../components/Unhurried';
import type { ScreenProps } from '../../navigation/routes';
import { useIsWide } from '../../theme/useIsWide';
import { ReviewChips } from './ReviewChips';
import { ReviewDetail } from './ReviewDetail';
import { ReviewList } from './ReviewList';
import { useReview } from './useReview';

export function ReviewScreen(props: ScreenProps<'Review'>) {
  const wide = useIsWide();
  const review = useReview(props);
  const { queue, filters, selection, bulk, current } = review;

  const detail = current && (
    <Unhurried key={current.recordId}>
      <ReviewDetail entry={current} />
    </Unhurried>
  );
  if (detail && !wide) return detail;
  return (
    <SplitView
      detail={detail}
      list={
        <Screen
          large
          scroll={false}
          title="Review"
          subtitle={
            queue?.total
              ? `${counted(queue.total, 'record waits', 'records wait')} for you`
              : undefined
          }
          mainAction={bulk.action}
          toolbar={
            <>
              {queue && queue.total > 0 && (
                <ReviewChips {...{ queue, filters, selection }} onChange={review.filter} />
              )}
              {bulk.report}
            </>
          }
        >
          <ReviewList {...review} />
        </Screen>
      }
    />
  );
}
