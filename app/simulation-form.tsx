import { SimulationFormScreen } from '../components/form/SimulationFormScreen';
import { withDraft } from '../components/form/withDraft';

export default withDraft(SimulationFormScreen);
