import { Fragment } from 'react';
import { useSelector } from 'react-redux';

import { LIST_KINDS } from '../../constants/defaultLists';
import { DEFAULT_EVENT_LABELS } from '../../constants/eventTypes';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import {
  CAUSE_STATUSES,
  REVERSIBLE_CAUSES,
} from '../../constants/reversibleCauses';
import { useOpenDialog } from '../../context/DialogContext';
import { listItemsOfKind } from '../../domain/lists';
import { selectListItems, selectSettings } from '../../store/selectors';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import Sheet from '../dialogs/Sheet';
import EarlierEventFormSheet from './EarlierEventFormSheet';

const BUILT_IN_TYPES = [
  'cpr_start',
  'cpr_pause',
  'shock',
  'epi',
  'rosc',
  'rearrest',
  'note',
  'cpr_restart',
];

const listSections = (listItems, epiDoseText) => [
  {
    title: 'CPR and treatment',
    drafts: BUILT_IN_TYPES.map(type => ({
      type,
      label: DEFAULT_EVENT_LABELS[type],
      detail: type === 'epi' ? epiDoseText : '',
    })),
  },
  ...LIST_KINDS.map(type => ({
    title: LIST_KIND_LABELS[type],
    drafts: listItemsOfKind(listItems, type)
      .filter(item => !item.hidden)
      .map(({ name, dosePresets }) => ({ type, label: name, dosePresets }))
      .concat({ type, label: '' }),
  })),
  {
    title: 'Reversible causes',
    drafts: REVERSIBLE_CAUSES.map(label => ({
      type: 'reversible_cause',
      label,
      detail: CAUSE_STATUSES[0],
    })),
  },
];

/** The first step of a late entry: what happened. */
const EarlierEventSheet = ({ codeId }) => {
  const openDialog = useOpenDialog();
  const listItems = useSelector(selectListItems);
  const { epiDoseText } = useSelector(selectSettings);

  return (
    <Sheet title="Earlier event" subtitle="Choose what happened, then when">
      {listSections(listItems, epiDoseText).map(({ title, drafts }) => (
        <Fragment key={title}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <ChipGroup
            labels={drafts.map(({ type, label }) => label || `Other ${type}`)}
            onSelect={(label, index) =>
              openDialog(
                <EarlierEventFormSheet
                  codeId={codeId}
                  title={label}
                  draft={drafts[index]}
                />,
              )
            }
          />
        </Fragment>
      ))}
    </Sheet>
  );
};

export default EarlierEventSheet;
