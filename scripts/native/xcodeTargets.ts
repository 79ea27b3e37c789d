import { join } from "node:path";

import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  type XCConfigurationList,
  XcodeProject,
} from "@bacons/xcode";

import { readPlist } from "./files";

type Values = Record<string, unknown>;

export type XcodeTarget = {
  name: string;
  productType: string;
  /** Those of a release build, with what the target inherits from the project. */
  settings: Values;
  info: Values;
  entitlements: Values;
  /** Each embedded product, with Xcode's code for the folder that it goes to. */
  embeds: Values;
  dependencies: unknown[];
  sourceFolders: unknown[];
  resources: unknown[];
};

function releaseSettings(list: XCConfigurationList): Values {
  const release = list.props.buildConfigurations.find(
    ({ props }) => props.name === "Release",
  );
  return { ...release?.props.buildSettings };
}

export function readXcodeTargets(app: string): XcodeTarget[] {
  const { props: project } = XcodeProject.open(
    join(app, "ios/Daylark.xcodeproj/project.pbxproj"),
  ).rootObject;
  const plistAt = (path: unknown): Values =>
    path ? readPlist(app, "ios", String(path)) : {};

  return project.targets.filter(PBXNativeTarget.is).map((target) => {
    const { props } = target;
    const settings = {
      ...releaseSettings(project.buildConfigurationList),
      ...releaseSettings(props.buildConfigurationList),
    };
    const embeds = props.buildPhases
      .filter(PBXCopyFilesBuildPhase.is)
      .flatMap(({ props: phase }) =>
        phase.files.map((file) => [
          file.props.fileRef?.props.path,
          phase.dstSubfolderSpec,
        ]),
      );
    return {
      name: props.name,
      productType: props.productType,
      settings,
      info: plistAt(settings.INFOPLIST_FILE),
      entitlements: plistAt(settings.CODE_SIGN_ENTITLEMENTS),
      embeds: Object.fromEntries(embeds),
      dependencies: props.dependencies
        .map((link) => link.props.target?.props.name)
        .sort(),
      sourceFolders: (props.fileSystemSynchronizedGroups ?? []).map(
        (group) => group.props.path,
      ),
      resources: target
        .getResourcesBuildPhase()
        .props.files.map((file) => file.props.fileRef?.props.path),
    };
  });
}
