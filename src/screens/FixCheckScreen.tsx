export default function FixCheckScreen(): null {
  return null;
}
