import { FeeEditor } from '../components/editors/FeeEditor';
import { withDraft } from '../components/form/withDraft';

export default withDraft(FeeEditor);
