import { AmountFinder } from '../components/editors/AmountFinder';
import { withDraft } from '../components/form/withDraft';

export default withDraft(AmountFinder);
