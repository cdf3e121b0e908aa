import Segments from "./Segments";
import Select from "./Select";

const MOST_BUTTONS = 5;

/** One of `options`: buttons for a few, the picker for more. */
export default function Choice(props) {
  return props.options.length <= MOST_BUTTONS ? <Segments {...props} /> : <Select {...props} />;
}
