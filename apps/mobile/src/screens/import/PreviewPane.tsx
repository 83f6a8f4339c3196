import type { Previewing } from '../../application/import/usePreview';
import { useItemsToDownload } from '../../application/items/downloads';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { AlreadyHere } from './AlreadyHere';
import { ProblemList } from './ProblemList';
import { Questions } from './Questions';
import { SampleItem } from './SampleItem';
import { UnreadableRows } from './UnreadableRows';

export function PreviewPane({ previewing }: Readonly<{ previewing: Previewing }>) {
  const { register, preview, choices, choose } = previewing;
  const { fresh, present, unreadable, remarks, warnings } = preview;
  const downloading = useItemsToDownload(preview.rows.destination.siteId);
  return (
    <>
      {downloading && (
        <Banner
          tone="waiting"
          message="Some of this site’s items have not downloaded yet, so a number that is in use may look free."
        />
      )}
      <Questions previewing={previewing} />
      <Card>
        <Row wrap align="flex-start">
          <Figure value={fresh.length} label="to import" />
          <Figure value={present.length} label="already here" />
          <Figure
            value={unreadable.length}
            label="to mend"
            tone={unreadable.length ? 'bad' : undefined}
          />
        </Row>
        {remarks.map((remark) => (
          <Text key={remark} variant="small">
            {remark}
          </Text>
        ))}
      </Card>
      <UnreadableRows register={register} preview={preview} />
      {(choices.lenient || unreadable.length > 0) && (
        <SwitchRow
          label="Import rows despite unreadable values"
          description="Each such value is kept as a note, and its field is left blank."
          value={choices.lenient}
          onChange={(lenient) => choose({ lenient })}
        />
      )}
      {warnings.length > 0 && (
        <Card title="Worth a look" gap="medium">
          <ProblemList problems={warnings} />
        </Card>
      )}
      <SampleItem preview={preview} />
      <AlreadyHere preview={preview} />
    </>
  );
}
