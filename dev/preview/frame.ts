import {
  LOCAL_OUTCOME_KEY,
  LOCAL_PURCHASE_OUTCOMES,
} from '../billing/localBilling';
import { getLoopbackUrl } from '../endpoints';
import { ACCESS_DENIED_KEY, isSimulated, OFFLINE_KEY } from './simulation';

function getElement<Type extends Element>(selector: string): Type {
  return document.querySelector(selector) as Type;
}

function bindSwitch(selector: string, storageKey: string): void {
  const checkbox = getElement<HTMLInputElement>(selector);
  checkbox.checked = isSimulated(storageKey);
  checkbox.onchange = () =>
    localStorage.setItem(storageKey, String(checkbox.checked));
}

bindSwitch('#offline', OFFLINE_KEY);
bindSwitch('#access-denied', ACCESS_DENIED_KEY);

const purchaseSelect = getElement<HTMLSelectElement>('#purchase');
purchaseSelect.append(
  ...LOCAL_PURCHASE_OUTCOMES.map(outcome => new Option(outcome)),
);
purchaseSelect.value =
  localStorage.getItem(LOCAL_OUTCOME_KEY) ?? LOCAL_PURCHASE_OUTCOMES[0];
purchaseSelect.onchange = () =>
  localStorage.setItem(LOCAL_OUTCOME_KEY, purchaseSelect.value);

getElement<HTMLAnchorElement>('#inbox').href = getLoopbackUrl(
  window.devEndpoints.ports.inbox,
);

addEventListener(
  'message',
  (event: MessageEvent<{ systemMessage?: string }>) => {
    if (event.data.systemMessage) {
      getElement('output').textContent = event.data.systemMessage;
    }
  },
);
