import { RateChangeEditor } from '../components/editors/RateChangeEditor';
import { withDraft } from '../components/form/withDraft';

export default withDraft(RateChangeEditor);
