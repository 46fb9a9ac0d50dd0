export default function FileDetailScreen(): null {
  return null;
}
