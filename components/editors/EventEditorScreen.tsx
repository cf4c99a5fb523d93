import type { ReactElement, ReactNode } from 'react';

import { useEditedEvent } from './useEditedEvent';
import type { EditorControls } from '../../hooks/useEditorForm';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { upsertEvent, type EventListName, type LoanEvent } from '../../lib/loan/loanEvents';
import { Button } from '../ui/Button';
import { EditorScreen } from '../ui/EditorScreen';

type Props<Event> = {
  form: EditorControls<Event>;
  listName: EventListName;
  /** The draft's list of that name. */
  events: readonly Event[];
  children: ReactNode;
};

/** An editor that adds an event to one of the draft's lists, or changes or removes one. */
export function EventEditorScreen<Event extends LoanEvent>({
  form,
  listName,
  events,
  children,
}: Props<Event>): ReactElement {
  const { getText } = useLocalizer();
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const editedEvent = useEditedEvent(events);

  function commitEvents(updatedEvents: readonly Event[]): void {
    updateDraft({ [listName]: updatedEvents });
    form.closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={getText(editedEvent ? `form.${listName}.edit` : `form.${listName}.add`)}
      submitLabel={getText(editedEvent ? 'common.saveChanges' : 'common.add')}
      onSubmit={(event) => commitEvents(upsertEvent(events, event))}
    >
      {children}
      {editedEvent && (
        <Button
          label={getText(`form.${listName}.remove`)}
          icon="trash-outline"
          variant="danger"
          onPress={() => commitEvents(events.filter((event) => event.id !== editedEvent.id))}
        />
      )}
    </EditorScreen>
  );
}
