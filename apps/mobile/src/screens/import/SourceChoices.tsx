import { counted } from '@emberseal/domain/text/counting';

import type { Previewing } from '../../application/import/usePreview';
import { Card } from '../../components/Card';
import { Choice, MultiChoice } from '../../components/Choice';
import { namedOption } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';

export function SourceChoices({ previewing }: Readonly<{ previewing: Previewing }>) {
  const { register, extent, templates, preview, choices, choose, setExtent, setFormId } =
    previewing;
  const { sheets, table } = register;
  const { template, buildings } = preview.rows.destination;
  const lacksBuilding = preview.rows.columnFor('building')?.column.codes.includes(0) ?? true;
  return (
    <Card gap="large">
      {sheets.length > 1 && (
        <MultiChoice
          label="Sheets"
          help="Choose several where there is one for each floor."
          options={sheets.map(({ name, lines }) => ({
            value: name,
            label: name,
            description: counted(lines.length, 'row'),
          }))}
          values={extent.sheetNames}
          onChange={(sheetNames) => setExtent({ sheetNames })}
        />
      )}
      <Choice
        label="Form"
        options={templates.map(({ formId, name }) => ({ value: formId, label: name }))}
        value={template.formId}
        onChange={setFormId}
      />
      {lacksBuilding && buildings.length > 0 && (
        <Choice
          label="Building for rows that name none"
          options={buildings.map(namedOption)}
          value={choices.buildingId}
          onChange={(buildingId) => choose({ buildingId })}
          onClear={() => choose({ buildingId: undefined })}
        />
      )}
      {table.dittos > 0 && (
        <SwitchRow
          label="Fill down merged and “ditto” cells"
          description={`${counted(table.dittos, 'cell takes', 'cells take')} the value above.`}
          value={extent.dittos}
          onChange={(dittos) => setExtent({ dittos })}
        />
      )}
      {register.hasPlacesToFill() && (
        <SwitchRow
          label="Fill down empty buildings, levels and rooms"
          description="For a register that names each place only once."
          value={extent.blanks}
          onChange={(blanks) => setExtent({ blanks })}
        />
      )}
    </Card>
  );
}
