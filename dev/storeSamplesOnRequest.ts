import { buildSampleSimulations } from './sampleSimulations';
import { serializeDocument } from '../lib/storage/createStoredDocument';

/** Opening the preview at /?samples fills a store that has no simulations. */
export function storeSamplesOnRequest(): void {
  const isRequested = new URLSearchParams(window.location.search).has('samples');
  if (isRequested && localStorage.getItem('simulations') === null) {
    localStorage.setItem('simulations', serializeDocument(buildSampleSimulations(new Date())));
  }
}
