export default function CompareScreen(): null {
  return null;
}
