import { RateFinder } from '../components/editors/RateFinder';
import { withDraft } from '../components/form/withDraft';

export default withDraft(RateFinder);
