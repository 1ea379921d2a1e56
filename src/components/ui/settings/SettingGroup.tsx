import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../layout/SectionHeading';

type SettingGroupProps = { title: string; children: ReactNode };

export function SettingGroup({ title, children }: SettingGroupProps) {
  return (
    <View className="mt-1">
      <View className="px-1">
        <SectionHeading title={title} />
      </View>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <View className="mx-1 h-px bg-outline-variant" />}
          {row}
        </>
      ))}
    </View>
  );
}
