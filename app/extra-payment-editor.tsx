import { ExtraPaymentEditor } from '../components/editors/ExtraPaymentEditor';
import { withDraft } from '../components/form/withDraft';

export default withDraft(ExtraPaymentEditor);
