import { checkAndroid } from "./checkAndroid";
import { checkIos } from "./checkIos";
import { checkStickers } from "./checkStickers";
import { checkSwift } from "./checkSwift";
import { prebuildCopy } from "./prebuild";

const app = prebuildCopy();
checkIos(app);
checkStickers(app);
checkSwift(app);
checkAndroid(app);
