import { router } from "expo-router";
import { View } from "react-native";
import DirectoryRow from "@/components/office/directory/DirectoryRow";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeList } from "@/hooks/useOffice";
import { NEW } from "@/utils/routes";

const activityTypeRoute = (id) => `/office/company/activity-types/${id}`;

export default function CompanyOverview({ company }) {
  const { t } = useWording();
  const activityTypes = useOfficeList("/office/activity-types");

  return (
    <Screen
      title={t("common.officeSections.company")}
      level="section"
      ground="card"
      scrolls={false}
      mainAction={{ label: t("directory.company.edit"), onPress: () => router.navigate("/office/company/details") }}
    >
      <List
        divided
        query={activityTypes}
        header={
          <>
            <Card title={company.name}>
              <View className="flex-row flex-wrap gap-x-8 gap-y-2">
                <Fact label={t("directory.address")} value={company.address || t("directory.company.noAddress")} />
                <Fact label={t("directory.company.phone")} value={company.phone} />
                <Fact label={t("directory.company.email")} value={company.email} />
                <Fact label={t("directory.company.currency")} value={company.currency} />
              </View>
            </Card>
            <RowCard>
              <Row
                icon="certificate-outline"
                title={t("common.officeSections.licence")}
                detail={t("common.officePurposes.licence")}
                onPress={() => router.navigate("/office/licence")}
              />
            </RowCard>
            <Heading className="pt-2">{t("directory.activityTypes.title")}</Heading>
          </>
        }
        renderItem={(activityType) => <DirectoryRow entry={activityType} route={activityTypeRoute(activityType.id)} />}
        footer={
          <Button
            icon="plus"
            label={t("directory.add.activityType")}
            onPress={() => router.navigate(activityTypeRoute(NEW))}
          />
        }
        empty={<Text color="muted">{t("directory.activityTypes.none")}</Text>}
      />
    </Screen>
  );
}
