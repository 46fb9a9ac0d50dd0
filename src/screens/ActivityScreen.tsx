export default function ActivityScreen(): null {
  return null;
}
