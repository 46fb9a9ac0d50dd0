export { verifyPurchase } from './verifyPurchase';
