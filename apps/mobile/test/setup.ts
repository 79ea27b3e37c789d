import "./native/asyncStorage";
import "./native/calendar";
import "./native/container";
import "./native/device";
import "./native/notifications";
import "./native/pickerDialog";
import "./native/sharing";
