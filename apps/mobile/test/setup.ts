import "./native/asyncStorage";
import "./native/calendar";
import "./native/device";
import "./native/notifications";
import "./native/pickerDialog";
import "./native/sharing";
