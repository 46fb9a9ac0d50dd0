export default function AddVersionScreen(): null {
  return null;
}
