import {
  BOOTSTRAP_ELEMENT_ID,
  type ReviewBootstrap,
} from '../../../core/records/reviewBootstrap';

export const bootstrap = JSON.parse(
  document.getElementById(BOOTSTRAP_ELEMENT_ID)!.textContent,
) as ReviewBootstrap;
